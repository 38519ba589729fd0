import isEqual from 'fast-deep-equal';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  air,
  captureProfile,
  findingKey,
  gasReports,
  isKnownGas,
  isRed,
  isSingleNitrox,
  knownWarnings,
  needsDecoLimit,
  pickValues,
  planWrite,
  redsWorstFirst,
  slotNumberOf,
  starterProfile,
  suggestFixes,
} from '../../diving';
import type {
  ComputerContents,
  ExperienceLevel,
  Profile,
  Units,
} from '../../models';
import {
  selectProfileOn,
  selectUser,
  storeProfile,
  useAppStore,
  useCommand,
  type ProfileInput,
} from '../../store';
import {profileName, useFormat} from '../format';
import {FieldMessage, fieldText, ParsedField} from '../forms';
import {
  changeText,
  draftOfGas,
  Findings,
  findingText,
  findingWords,
  gasFault,
  groupFindings,
  readGas,
  useGasCodecs,
  WorstWarning,
} from '../gases';
import {
  AppText,
  Button,
  CheckRow,
  FailureBanner,
  Note,
  Sheet,
} from '../generic';
import {ChangeList} from '../push/ChangeList';
import {useStartPush} from '../push/useStartPush';
import {FillFields} from './FillFields';
import {depthFieldId} from './useProfileDraft';

type Props = {
  deviceId: string;
  contents: ComputerContents;
  onClose: () => void;
};

/** The profile that is on the computer, or else one made of its gases and their limits. */
const profileToFill = (
  contents: ComputerContents,
  saved: Profile | undefined,
  level: ExperienceLevel,
  units: Units,
): ProfileInput => {
  if (saved?.gases.length) {
    return saved;
  }
  const values = pickValues(contents.reading.values, key => key !== 'diveMode');
  const {gases, plannedDepthM} = captureProfile(
    {...contents, reading: {...contents.reading, values}},
    starterProfile('nitrox', level, units).plannedDepthM,
  );
  const limits = pickValues(
    values,
    key =>
      key === 'ppo2Max' || (key === 'ppo2MaxDeco' && needsDecoLimit(gases)),
  );
  return {
    name: '',
    autoName: 'plain',
    plannedDepthM,
    values: limits,
    gases: gases.length > 0 ? gases : [{...air, role: 'bottom'}],
  };
};

/** A new cylinder, just analysed: one number, its MOD, and Push. */
export const NewFill = ({deviceId, contents, onClose}: Props): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const codecs = useGasCodecs();
  const store = useAppStore();
  const start = useStartPush();
  const {run, busy, failure} = useCommand(storeProfile);
  const [{saved, opened}] = useState(() => {
    const state = store.getState();
    const own = selectProfileOn(state, deviceId);
    return {
      saved: own?.gases.length ? own : undefined,
      opened: profileToFill(
        contents,
        own,
        selectUser(state)?.experienceLevel ?? 'beginner',
        format.units,
      ),
    };
  });
  const single = isSingleNitrox(opened.gases);
  const [drafts, setDrafts] = useState(() =>
    opened.gases.map((gas, key) => ({
      ...draftOfGas(codecs, gas, key),
      ...(single && {o2: {text: '', ...codecs.o2.read('')}}),
    })),
  );
  const [depth, setDepth] = useState(() =>
    fieldText(codecs.depth, opened.plannedDepthM),
  );
  const [ticked, setTicked] = useState<string[]>([]);

  const gases = drafts.map(readGas);
  const known = {
    values: opened.values,
    unknownKeys: [],
    gases,
    plannedDepthM: depth.value ?? null,
  };
  const reports = gasReports(known);
  const filled =
    gases.every(isKnownGas) && depth.value !== undefined
      ? {...opened, gases, plannedDepthM: depth.value}
      : null;
  const profile = filled && {
    ...filled,
    name: profileName(t, format, filled),
    id: saved?.id ?? '',
    accepted: saved?.accepted ?? [],
  };
  const plan =
    profile &&
    planWrite({kind: 'profile', profile: {...profile, accepted: []}}, contents);
  const reds = plan
    ? [...plan.blocks, ...plan.toConfirm]
    : knownWarnings(known).filter(isRed);
  const [worst] = redsWorstFirst(reds);
  const shallower =
    filled &&
    worst &&
    suggestFixes(worst, filled, format.units).find(
      ({kind}) => kind === 'depth',
    );
  const keys = reds.map(findingKey);
  const accepted = keys.every(key => ticked.includes(key));
  const refilled = drafts
    .filter((draft, slot) => !isEqual(readGas(draft), opened.gases[slot]))
    .map(({key}) => key);
  const alsoChanges =
    plan?.changes.filter(
      ({key}) => !refilled.includes(slotNumberOf(key) ?? -1),
    ) ?? [];
  const faults = drafts.flatMap(draft =>
    draft.o2.text === '' && single
      ? []
      : (gasFault(t, draft, draft.key + 1) ?? []),
  );

  const push = async (): Promise<void> => {
    const result =
      profile && (await run({...profile, id: saved?.id, opened: saved}));
    if (result?.ok && profile) {
      onClose();
      start({
        kind: 'profile',
        profile: {...profile, id: result.value, accepted: []},
        deviceIds: [deviceId],
        accepted: keys,
      });
    }
  };

  return (
    <Sheet
      title={t('fill.title')}
      onClose={onClose}
      footer={
        <>
          <FailureBanner failure={failure} />
          {worst && (
            <WorstWarning
              text={
                shallower
                  ? findingWords(t, format, worst).fact
                  : findingText(t, format, worst, !single)
              }
              fixes={
                shallower?.kind === 'depth'
                  ? [
                      {
                        label: changeText(t, format, shallower, []),
                        onPress: () =>
                          setDepth(
                            fieldText(codecs.depth, shallower.plannedDepthM),
                          ),
                      },
                    ]
                  : []
              }
            />
          )}
          {plan && plan.toConfirm.length > 0 && (
            <CheckRow
              label={t('push.accept', {count: reds.length})}
              checked={accepted}
              onChange={checked => setTicked(checked ? keys : [])}
            />
          )}
          <Button
            kind="main"
            icon="send"
            label={t('push.action')}
            busy={busy}
            disabled={!plan || plan.blocks.length > 0 || !accepted}
            onPress={push}
          />
        </>
      }>
      {drafts.map((draft, index) => (
        <FillFields
          key={draft.key}
          {...{draft, single}}
          report={reports[index] ?? null}
          onChange={next =>
            setDrafts(drafts.map(each => (each === draft ? next : each)))
          }
        />
      ))}
      {faults.map(({id, text}) => (
        <Note key={id} tone="danger" text={text} />
      ))}
      <Findings
        findings={reds.filter(finding => finding !== worst)}
        withHelium={!single}
      />
      <ParsedField
        id={depthFieldId}
        label={t('profiles.plannedDepth')}
        codec={codecs.depth}
        value={depth}
        onChange={setDepth}
      />
      <FieldMessage label={t('profiles.plannedDepth')} error={depth.error} />
      {plan && (
        <Findings
          findings={refilled
            .flatMap(groupFindings(plan.warnings).ofGas)
            .filter(finding => !isRed(finding))}
          withHelium={!single}
        />
      )}
      {alsoChanges.length > 0 && (
        <View>
          <AppText kind="strong">{t('fill.alsoChanges')}</AppText>
          <ChangeList changes={alsoChanges} />
        </View>
      )}
      <AppText kind="small">
        {saved
          ? t('fill.updates', {name: profileName(t, format, saved)})
          : t('fill.creates')}
      </AppText>
    </Sheet>
  );
};
