import {useMemo, useState, type ReactElement} from 'react';
import {Keyboard} from 'react-native';
import {
  isSingleNitrox,
  lastFill,
  planFill,
  starterProfile,
  takesGases,
  tickedOf,
  type FillEntry,
} from '../../diving';
import {selectComputers, selectUser, useAppSelector} from '../../store';
import {useFormat} from '../format';
import {
  FieldMessage,
  fieldText,
  ParsedField,
  useLeaveGuard,
  type FieldText,
} from '../forms';
import {
  asAnalysis,
  gasFault,
  typedMix,
  useGasCodecs,
  useGasDrafts,
} from '../gases';
import {Page, useStableCallback} from '../generic';
import {useStartPush} from '../push/useStartPush';
import {FillComputers} from './FillComputers';
import {FillFooter} from './FillFooter';
import {FillGasRow} from './FillGasRow';

/** Today's cylinders, for every computer that the diver wears. */
export const NewFill = (): ReactElement => {
  const {t, units} = useFormat();
  const codecs = useGasCodecs();
  const {start, pushing} = useStartPush();
  const paired = useAppSelector(selectComputers);
  const level = useAppSelector(selectUser)?.experienceLevel ?? 'beginner';
  const {computers, ticked, last, lastDepth} = useMemo(() => {
    const withGases = paired.filter(takesGases);
    const fill = lastFill(tickedOf(withGases));
    return {
      computers: withGases,
      ticked: tickedOf(withGases),
      last: fill,
      lastDepth: fieldText(
        codecs.depth,
        fill.plannedDepthM ??
          starterProfile('nitrox', level, units).plannedDepthM,
      ),
    };
  }, [codecs, level, paired, units]);
  const {drafts, setDraft} = useGasDrafts(
    last.gases.map(listed => listed && listed.gas),
    asAnalysis,
  );
  const [choices, setChoices] = useState<Record<number, FillEntry>>({});
  const [typedDepth, setDepth] = useState<FieldText<number>>();
  const choose = useStableCallback((slot: number, choice: FillEntry) =>
    setChoices({...choices, [slot]: {...choices[slot], ...choice}}),
  );

  const depth = typedDepth ?? lastDepth;
  const entries = Object.fromEntries(
    drafts.map(draft => [
      draft.key,
      {
        ...choices[draft.key],
        analysis: draft.o2.text || draft.he.text ? typedMix(draft) : undefined,
        heliumOnly: !draft.o2.text,
      },
    ]),
  );
  const plan = planFill(last, entries, depth.value ?? null, ticked);
  const {question, leave} = useLeaveGuard(
    drafts.some(({o2, he}) => o2.text || he.text),
  );
  const single = isSingleNitrox(drafts.map(({base}) => base));

  const push = (accepted: string[]): void => {
    Keyboard.dismiss();
    leave(() =>
      start(
        {
          kind: 'fill',
          fill: plan.fill,
          accepted,
          deviceIds: plan.targets.map(({device}) => device.id),
          previewed: Object.fromEntries(
            plan.targets.map(({device, changes}) => [device.id, changes]),
          ),
        },
        'replace',
      ),
    );
  };

  return (
    <Page
      footer={
        <FillFooter
          plan={plan}
          pushing={pushing}
          onPlanDepth={depthM => setDepth(fieldText(codecs.depth, depthM))}
          onChoose={choose}
          onPush={push}
        />
      }>
      <FillComputers computers={computers} ticked={ticked} />
      {plan.rows.map((row, index) => {
        const draft = drafts[index];
        return (
          draft && (
            <FillGasRow
              key={row.slot}
              {...{row, draft, single}}
              fault={gasFault(t, draft, row.slot + 1)?.text}
              onChange={setDraft}
              onChoose={choose}
            />
          )
        );
      })}
      <ParsedField
        id="plannedDepthM"
        label={t('profiles.plannedDepth')}
        codec={codecs.depth}
        value={depth}
        onChange={setDepth}
      />
      <FieldMessage label={t('profiles.plannedDepth')} error={depth.error} />
      {question}
    </Page>
  );
};
