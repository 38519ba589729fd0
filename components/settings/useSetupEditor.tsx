import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {
  heldGases,
  isKnownGas,
  isSingleNitrox,
  planWrite,
  proposeGas,
  readSlots,
  redsWorstFirst,
  slotNumberOf,
} from '../../diving';
import type {ComputerContents} from '../../models';
import {layout} from '../../stylesheets';
import {slotText, useFormat} from '../format';
import {FocusRequest} from '../forms';
import {
  fieldOf,
  findingText,
  findingWords,
  gasFault,
  GasList,
  groupFindings,
  readGas,
  WorstWarning,
} from '../gases';
import {AppText, Button, Note, Section} from '../generic';
import {readSettingDrafts, settingFaults} from './settingDraft';
import {SettingsForm} from './SettingsForm';
import {useEditDrafts, type EditsChange} from './useEditDrafts';

type SetupEditor = {
  fields: ReactElement;
  /** The worst red warning or block, for the footer. */
  warning: ReactElement | null;
  /** Whether a field holds text that has no valid value, and so is in no edit. */
  unfinished: boolean;
  /** Call before a send. Goes to what stops it and returns true, or else forgets what was typed. */
  showBlock: () => boolean;
  /** Forgets what was typed. */
  reset: () => void;
};

/** The editor of a computer's gases and settings, for Computer Settings and the Simulator. */
export const useSetupEditor = (
  contents: ComputerContents,
  onChange: (change: EditsChange) => void,
): SetupEditor => {
  const format = useFormat();
  const {t} = format;
  const [openKey, setOpenKey] = useState<number | null>(null);
  const [focus, setFocus] = useState<{id: string} | null>(null);
  const {reading, edits, setup} = contents;
  const current = reading.values;
  const slots = readSlots(current);

  const plan = planWrite({kind: 'settings'}, contents);
  const {gasDrafts, drafts, actions} = useEditDrafts(
    contents,
    plan.write.values,
    onChange,
  );
  const faults = [
    ...gasDrafts.flatMap(draft => gasFault(t, draft, draft.key + 1) ?? []),
    ...settingFaults(t, drafts),
  ];
  const findings = [...plan.blocks, ...plan.warnings].filter(
    ({gas}) => !faults.some(({gasKey}) => gas !== undefined && gasKey === gas),
  );
  const gases = gasDrafts.map(readGas);
  const {plannedDepthM} = setup;
  const {values, unknownKeys} = readSettingDrafts(drafts);
  const freeSlot = slots.findIndex(
    (_, slot) => !gasDrafts.some(({key}) => key === slot),
  );
  const slotBefore = (slot: number): string => {
    const held = heldGases(current, setup.gases).find(
      each => each.slot === slot,
    );
    return t('settings.pendingOver', {
      name: t('gas.number', {number: slot + 1}),
      value: held
        ? slotText(t, format, {...held.gas, mod: held.shownModM})
        : t('common.off'),
    });
  };

  const addGas = (): void => {
    const content = {
      values,
      gases: gases.filter(isKnownGas),
      plannedDepthM: plannedDepthM ?? 18,
      altitudeM: setup.altitudeM,
    };
    onChange({
      edits: {gases: {[freeSlot]: proposeGas(content, format.units).added}},
    });
    setOpenKey(freeSlot);
  };

  const reds = redsWorstFirst(findings).map(finding => {
    const field = fieldOf(finding, finding.gas);
    if (finding.code !== 'modTooDeep') {
      return {
        ...field,
        text: findingText(t, format, finding, !isSingleNitrox(gases)),
      };
    }
    // An edited gas is sent whole, with the MOD of its own mix.
    const fixes = gasDrafts
      .filter(({key}) => key === finding.gas)
      .map(draft => ({
        label: t('fixes.mod', {mod: format.maxDepth(finding.limitM)}),
        onPress: () => actions.setGas(draft),
      }));
    return {...field, text: findingWords(t, format, finding).fact, fixes};
  });
  const [worst, ...others] = [...faults, ...reds];
  const goToWorst = (): void => {
    setOpenKey(worst?.gasKey ?? null);
    setFocus(worst ? {id: worst.id} : null);
  };

  const fields = (
    <FocusRequest value={focus}>
      {slots.length > 0 && (
        <Section title={t('settings.groups.gases')}>
          <GasList
            drafts={gasDrafts}
            profile={{...setup, values, unknownKeys, gases}}
            findings={findings}
            slotNote={slot =>
              plan.changes.some(({key}) => slotNumberOf(key) === slot)
                ? slotBefore(slot)
                : undefined
            }
            openKey={openKey}
            onOpen={key => {
              setFocus(null);
              setOpenKey(key);
            }}
            onChange={actions.setGas}
            onRemove={actions.removeGas}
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
        findings={groupFindings(findings).ofSettings}
        onChange={actions.setSettings}
      />
    </FocusRequest>
  );

  return {
    fields,
    warning: worst ? (
      <WorstWarning {...worst} more={others.length} onPress={goToWorst} />
    ) : null,
    unfinished: faults.length > 0,
    showBlock: () => {
      const blocked = faults.length + plan.blocks.length > 0;
      if (blocked) {
        goToWorst();
      } else {
        actions.forget();
      }
      return blocked;
    },
    reset: actions.forget,
  };
};
