import isEqual from 'fast-deep-equal';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  enabledGases,
  gasOfSlot,
  gasReport,
  readSlots,
  slotValues,
  withOwnLimit,
  type Slot,
} from '../../diving';
import {
  mixFault,
  type Finding,
  type Gas,
  type SettingValues,
} from '../../models';
import {slotText, useFormat} from '../format';
import {Findings} from '../gases/Findings';
import {GasFields} from '../gases/GasFields';
import {useTyped} from '../gases/useTyped';
import {AppText, Panel, Section, Toggle, useStableCallback} from '../generic';

type Props = {
  /** What the computer holds, with the pending edits over it. */
  values: SettingValues;
  held: SettingValues;
  plannedDepthM: number | null;
  findings: Finding[];
  onChange: (edits: SettingValues) => void;
};

// Pending edits are stored as JSON, which has no NaN: an unreadable figure is ''.
const figureOf = (value: unknown): number =>
  typeof value === 'number' ? value : NaN;
const storable = (values: SettingValues): SettingValues =>
  Object.fromEntries(
    Object.entries(values).map(([key, value]) => [
      key,
      Number.isNaN(value) ? '' : value,
    ]),
  );

const slotsOf = (values: SettingValues): Slot[] =>
  readSlots(values).map(slot => ({
    ...slot,
    o2: figureOf(slot.o2),
    he: figureOf(slot.he),
    mod: figureOf(slot.mod),
  }));

const SlotPanel = ({
  index,
  slot,
  values,
  held,
  plannedDepthM,
  findings,
  onChange,
}: Props & {index: number; slot: Slot}): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const others = enabledGases(slotsOf(values).filter((_, at) => at !== index));
  const reportOn = (gas: Gas) =>
    gasReport(gas, {gases: [...others, gas], values, plannedDepthM});
  // When a limit moves, a MOD that was the derived one becomes the diver's own.
  const meaningOf = (each: Slot) => [
    each,
    reportOn(gasOfSlot(each)).band?.fullModM,
  ];
  const [gas, setGas] = useTyped(meaningOf(slot), () =>
    withOwnLimit(gasOfSlot(slot), others, values),
  );
  const heldSlot = readSlots(held)[index];

  const edit = (next: Slot): void =>
    onChange(storable(slotValues(next, index)));
  const onGas = useStableCallback((_: number, next: Gas) => {
    const {o2, he, role, modLimitM} = next;
    const edited = {
      ...slot,
      o2,
      he,
      role,
      mod: reportOn(next).band?.modM ?? modLimitM ?? slot.mod,
    };
    setGas(next, meaningOf(edited));
    edit(edited);
  });

  const label =
    index === 0 ? t('gas.starting') : t('gas.number', {number: index + 1});
  return (
    <Panel role="group" aria-label={t('gas.number', {number: index + 1})}>
      <Toggle
        label={label}
        value={slot.enabled}
        // Switching off drops what was half typed, which could no longer be seen to fix it.
        onChange={enabled =>
          edit({...(enabled ? slot : (heldSlot ?? slot)), enabled})
        }
      />
      {slot.enabled ? (
        <>
          <AppText kind="section">
            {mixFault(gas) ? '–' : format.mix(gas)}
          </AppText>
          <GasFields
            index={index}
            gas={gas}
            {...reportOn(gas)}
            findings={findings}
            need={plannedDepthM === null ? null : {values, plannedDepthM}}
            onChange={onGas}
          />
        </>
      ) : (
        <Findings findings={findings} />
      )}
      {heldSlot && !isEqual(heldSlot, slot) && (
        <AppText kind="small" colour="caution">
          {t('settings.pendingOver', {
            value: heldSlot.enabled
              ? slotText(t, format, heldSlot)
              : t('common.off'),
          })}
        </AppText>
      )}
    </Panel>
  );
};

/** A computer's gas slots, to edit in place. */
export const GasTable = (props: Props): ReactElement | null => {
  const {t} = useTranslation();
  const {units} = useFormat();
  const slots = slotsOf(props.values);
  return slots.length === 0 ? null : (
    <Section title={t('settings.gasTable')}>
      {slots.map((slot, index) => (
        <SlotPanel
          key={`${index} ${units}`}
          {...props}
          index={index}
          slot={slot}
          findings={props.findings.filter(finding => finding.gas === index)}
        />
      ))}
    </Section>
  );
};
