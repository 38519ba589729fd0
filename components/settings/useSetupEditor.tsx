import isEqual from 'fast-deep-equal';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  bestMixes,
  editedGases,
  gasReports,
  isGasKey,
  isKnownGas,
  isSettingKey,
  isSingleNitrox,
  pickValues,
  planWrite,
  proposeGas,
  readSlots,
  redsWorstFirst,
  type Subject,
} from '../../diving';
import type {ComputerContents, Edits} from '../../models';
import {layout} from '../../stylesheets';
import {slotText, useFormat} from '../format';
import {FocusRequest, useCodecs} from '../forms';
import {
  draftOfGas,
  findingText,
  gasFault,
  gasFieldId,
  GasList,
  groupFindings,
  readGas,
  settingOf,
  useGasCodecs,
  WorstWarning,
  type GasDraft,
} from '../gases';
import {AppText, Button, Note, Section, useStableCallback} from '../generic';
import {
  draftsOfSettings,
  readSettingDrafts,
  settingFaults,
  type SettingDraft,
  type SettingDrafts,
} from './settingDraft';
import {SettingsForm} from './SettingsForm';

export type EditsChange = {edits: Partial<Edits>; cleared?: Subject[]};

type SetupEditor = {
  fields: ReactElement;
  /** The worst red warning or block, for the footer. */
  warning: ReactElement | null;
  /** Whether a field holds text that has no valid value, and so is in no edit. */
  unfinished: boolean;
  /** Goes to what stops a send, and says whether anything does. */
  showBlock: () => boolean;
  /** Forgets what was typed. */
  reset: () => void;
};

/** Text as it was typed, and what the computer held then. A newer reading replaces it. */
type Typed<Draft> = Record<string, {draft: Draft; over: unknown}>;

/** The editor of a computer's gases and settings, for Computer Settings and the Simulator. */
export const useSetupEditor = (
  contents: ComputerContents,
  onChange: (change: EditsChange) => void,
): SetupEditor => {
  const {t} = useTranslation();
  const format = useFormat();
  const codecs = useCodecs();
  const gasCodecs = useGasCodecs();
  const [typedSettings, setTypedSettings] = useState<Typed<SettingDraft>>({});
  const [typedGases, setTypedGases] = useState<Typed<GasDraft>>({});
  const [openKey, setOpenKey] = useState<number | null>(null);
  const [focus, setFocus] = useState<{id: string} | null>(null);
  const {reading, edits, setup} = contents;
  const current = reading.values;
  const slots = readSlots(current);

  const drafts = draftsOfSettings(
    codecs,
    pickValues({...current, ...edits.values}, key => !isGasKey(key)),
  );
  for (const [key, {draft, over}] of Object.entries(typedSettings)) {
    Object.assign(
      drafts,
      (over === current[key] || !isSettingKey(key)) && {[key]: draft},
    );
  }
  const gasDrafts = editedGases(edits, current, setup.gases).flatMap(
    (gas, slot) => {
      const typed = typedGases[slot];
      return typed && isEqual(typed.over, slots[slot])
        ? typed.draft
        : gas
          ? draftOfGas(gasCodecs, gas, slot)
          : [];
    },
  );
  const faults = [
    ...gasDrafts.flatMap(draft => gasFault(t, draft, draft.key + 1) ?? []),
    ...settingFaults(t, drafts),
  ];

  const plan = planWrite({kind: 'settings'}, contents);
  const findings = [...plan.blocks, ...plan.warnings].filter(
    ({gas}) => !faults.some(({gasKey}) => gas !== undefined && gasKey === gas),
  );
  const grouped = groupFindings(findings);
  const gases = gasDrafts.map(readGas);
  const {plannedDepthM} = setup;
  const {values, unknownKeys} = readSettingDrafts(drafts);
  const reports = gasReports({values, unknownKeys, gases, plannedDepthM});
  const content = {
    values,
    gases: gases.filter(isKnownGas),
    plannedDepthM: plannedDepthM ?? 18,
  };
  const freeSlot = slots.findIndex(
    (_, slot) => !gasDrafts.some(({key}) => key === slot),
  );
  const slotBefore = (slot: number): string => {
    const read = slots[slot];
    return t('settings.pendingOver', {
      name: t('gas.number', {number: slot + 1}),
      value: read?.enabled ? slotText(t, format, read) : t('common.off'),
    });
  };

  const onSettings = useStableCallback((changed: SettingDrafts) => {
    const typed = Object.entries(changed).map(([key, draft]) => [
      key,
      {draft, over: current[key]},
    ]);
    setTypedSettings(before => ({...before, ...Object.fromEntries(typed)}));
    const read = readSettingDrafts(changed);
    onChange({edits: {values: read.values}, cleared: read.unknownKeys});
  });
  const onGas = useStableCallback((draft: GasDraft) => {
    const gas = readGas(draft);
    setTypedGases(before => ({
      ...before,
      [draft.key]: {draft, over: slots[draft.key]},
    }));
    onChange(
      isKnownGas(gas)
        ? {edits: {gases: {[draft.key]: gas}}}
        : {edits: {}, cleared: [draft.key]},
    );
  });
  const onRemove = useStableCallback((slot: number) => {
    setTypedGases(({[slot]: _removed, ...rest}) => rest);
    onChange({edits: {gases: {[slot]: null}}});
  });
  const addGas = (): void => {
    onChange({
      edits: {gases: {[freeSlot]: proposeGas(content, format.units).added}},
    });
    setOpenKey(freeSlot);
  };

  const [worst, ...others] = [
    ...faults,
    ...redsWorstFirst(findings).map(finding => ({
      text: findingText(t, format, finding, !isSingleNitrox(gases)),
      gasKey: finding.gas,
      id: settingOf(finding) ?? gasFieldId(finding.gas ?? 0, 'o2'),
    })),
  ];
  const goToWorst = (): void => {
    setOpenKey(worst?.gasKey ?? null);
    setFocus(worst ? {id: worst.id} : null);
  };
  const openIndex = gasDrafts.findIndex(({key}) => key === openKey);

  const fields = (
    <FocusRequest value={focus}>
      {slots.length > 0 && (
        <Section title={t('settings.groups.gases')}>
          <GasList
            items={gasDrafts.map((draft, index) => ({
              draft,
              gas: gases[index] ?? draft.base,
              number: draft.key + 1,
              report: reports[index] ?? null,
              findings: grouped.ofGas(draft.key),
              note:
                draft.key in edits.gases ? slotBefore(draft.key) : undefined,
            }))}
            findings={grouped.ofSet}
            plannedDepthM={plannedDepthM}
            openKey={openKey}
            onOpen={key => {
              setFocus(null);
              setOpenKey(key);
            }}
            best={
              plannedDepthM !== null && faults.length === 0
                ? bestMixes(content, openIndex)
                : null
            }
            onChange={onGas}
            onRemove={onRemove}
          />
          {Object.keys(edits.gases)
            .map(Number)
            .filter(slot => edits.gases[slot] === null)
            .map(slot => (
              <View key={slot} style={layout.row}>
                <View style={layout.fill}>
                  <Note
                    tone="caution"
                    text={`${t('common.off')}. ${slotBefore(slot)}`}
                  />
                </View>
                <Button
                  kind="quiet"
                  label={t('common.undo')}
                  onPress={() => onChange({edits: {}, cleared: [slot]})}
                />
              </View>
            ))}
          {freeSlot >= 0 && (
            <Button icon="plus" label={t('profiles.addGas')} onPress={addGas} />
          )}
          <AppText kind="small">
            {plannedDepthM === null
              ? t('settings.depthUnknown')
              : t('settings.checkedAt', {depth: format.depth(plannedDepthM)})}
          </AppText>
        </Section>
      )}
      <SettingsForm
        keys={Object.keys(drafts)}
        drafts={drafts}
        current={current}
        findings={grouped.ofSettings}
        onChange={onSettings}
      />
    </FocusRequest>
  );

  return {
    fields,
    warning: worst ? (
      <WorstWarning
        text={worst.text}
        more={others.length}
        onPress={goToWorst}
      />
    ) : null,
    unfinished: faults.length > 0,
    showBlock: () => {
      const blocked = faults.length + plan.blocks.length > 0;
      if (blocked) {
        goToWorst();
      }
      return blocked;
    },
    reset: () => {
      setTypedSettings({});
      setTypedGases({});
    },
  };
};
