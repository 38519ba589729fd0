import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {planWrite, type WritePlan, type WriteRequest} from '../../diving';
import type {Finding, SettingValue, SettingValues} from '../../models';
import {
  selectProfiles,
  setUpPracticeComputer,
  useAppSelector,
  useCommand,
  type PracticeComputer,
} from '../../store';
import {useFormat} from '../format';
import {Findings} from '../gases/Findings';
import {findingText} from '../gases/findingText';
import {
  AppText,
  Banner,
  Button,
  FailureBanner,
  LinkRow,
  Sheet,
  useStableCallback,
} from '../generic';
import {GasTable} from '../settings/GasTable';
import {isShownBesideSetting, SettingsForm} from '../settings/SettingsForm';

type Props = {
  computer: PracticeComputer;
  plannedDepthM: number;
  onWritten: (computer: PracticeComputer, plan: WritePlan) => void;
  onClose: () => void;
};

type Writer = {
  plan: (request: WriteRequest) => WritePlan;
  write: (request: WriteRequest) => Promise<void>;
  busy: boolean;
  /** Why the last write changed nothing. */
  refusal: ReactElement;
};

/** Writes with the same checks and frames as for a real computer. */
const useWriter = ({computer, plannedDepthM, onWritten}: Props): Writer => {
  const {t} = useTranslation();
  const format = useFormat();
  const {run, busy, failure} = useCommand(setUpPracticeComputer);
  const [block, setBlock] = useState<Finding | undefined>();
  const {model, values} = computer.reading;
  const plan: Writer['plan'] = request =>
    planWrite(request, model, {values, plannedDepthM, held: null});
  return {
    busy,
    plan,
    write: async request => {
      const planned = plan(request);
      setBlock(planned.blocks[0]);
      if (planned.blocks.length === 0) {
        const result = await run({
          computer,
          values: planned.intent.sent.values,
        });
        if (result.ok) {
          onWritten(result.value, planned);
        }
      }
    },
    refusal:
      block || failure === 'recordInvalid' ? (
        <Banner
          tone="danger"
          text={block ? findingText(t, format, block) : t('simulator.refused')}
        />
      ) : (
        <FailureBanner failure={failure} />
      ),
  };
};

export const SettingsSheet = (props: Props): ReactElement => {
  const {t} = useTranslation();
  const {plan, write, busy, refusal} = useWriter(props);
  const [edits, setEdits] = useState<SettingValues>({});
  // Closing with edits first offers to apply or discard them.
  const [leaving, setLeaving] = useState(false);
  const onEdits = useStableCallback((more: SettingValues) =>
    setEdits(before => ({...before, ...more})),
  );
  const onSetting = useStableCallback((key: string, value: SettingValue) =>
    onEdits({[key]: value}),
  );
  const request = {kind: 'settings', edits} as const;
  const {blocks, warnings} = plan(request);
  const findings = [...blocks, ...warnings];
  const held = props.computer.reading.values;
  const values = {...held, ...edits};
  const edited = Object.keys(edits).length > 0;
  return (
    <Sheet
      title={t('simulator.settings')}
      onClose={edited && !leaving ? () => setLeaving(true) : props.onClose}
      footer={
        <>
          {refusal}
          {leaving && (
            <Button
              kind="danger"
              label={t('common.unsaved.discard')}
              onPress={props.onClose}
            />
          )}
          <Button
            kind="main"
            label={t('simulator.apply')}
            busy={busy}
            onPress={() => write(request)}
          />
        </>
      }>
      <SettingsForm
        values={values}
        held={held}
        findings={findings.filter(isShownBesideSetting)}
        onChange={onSetting}
      />
      <GasTable
        values={values}
        held={held}
        plannedDepthM={props.plannedDepthM}
        findings={findings}
        onChange={onEdits}
      />
      <Findings
        findings={findings.filter(
          each => each.gas === undefined && !isShownBesideSetting(each),
        )}
      />
    </Sheet>
  );
};

const profilesPerPage = 30;

export const ProfileSheet = (props: Props): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const {write, refusal} = useWriter(props);
  const profiles = useAppSelector(selectProfiles);
  const [listed, setListed] = useState(profilesPerPage);
  return (
    <Sheet
      title={t('simulator.tryProfile')}
      onClose={props.onClose}
      footer={refusal}>
      {profiles.length === 0 && (
        <AppText colour="muted">{t('simulator.noProfiles')}</AppText>
      )}
      {profiles.slice(0, listed).map(profile => (
        <LinkRow
          key={profile.id}
          title={profile.name}
          onPress={() => write({kind: 'profile', profile})}>
          <AppText kind="small">
            {profile.gases.map(format.mix).join(' · ')}
          </AppText>
        </LinkRow>
      ))}
      {profiles.length > listed && (
        <Button
          label={t('simulator.moreProfiles')}
          onPress={() => setListed(listed * 2)}
        />
      )}
    </Sheet>
  );
};
