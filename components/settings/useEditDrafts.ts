import {useState} from 'react';
import {
  clockKey,
  editedGases,
  gasBand,
  isGasKey,
  isKnownGas,
  pickValues,
  sameMix,
} from '../../diving';
import type {ComputerContents, Edits, Gas, SettingValues} from '../../models';
import {useCodecs} from '../forms';
import {readGas, useGasDrafts, type GasDraft} from '../gases';
import {useStableCallbacks} from '../generic';
import {
  draftsOfSettings,
  readSettingDrafts,
  type SettingDrafts,
} from './settingDraft';

/** `cleared` are the slots and the settings that are to stay as the computer has them. */
export type EditsChange = {
  edits: Partial<Edits>;
  cleared?: (number | string)[];
};

type EditDrafts = {
  gasDrafts: GasDraft[];
  drafts: SettingDrafts;
  actions: {
    setGas: (draft: GasDraft) => void;
    removeGas: (slot: number) => void;
    setSettings: (drafts: SettingDrafts) => void;
    forget: () => void;
  };
};

/**
 * The fields of a computer with its pending edits; `toWrite` is what sending
 * those would write. Typed text shows only while it is unfinished or means what
 * the store has, so after an undo or a new reading the field follows the store.
 */
export const useEditDrafts = (
  {reading, edits, setup}: ComputerContents,
  toWrite: SettingValues,
  onChange: (change: EditsChange) => void,
): EditDrafts => {
  const codecs = useCodecs();
  const [typedSettings, setTypedSettings] = useState<SettingDrafts>({});
  const values = {...reading.values, ...toWrite, ...edits.values};

  const slots = editedGases(edits, values, setup.gases);
  const modOf = (gas: Gas): number =>
    gasBand(
      gas,
      slots.filter(each => each !== null),
      values,
    ).modM;
  const gases = useGasDrafts(slots, (typed, held) => {
    const gas = typed && readGas(typed);
    if (!gas || !isKnownGas(gas)) {
      return typed ?? held;
    }
    const stored = slots[typed.key];
    return stored &&
      sameMix(gas, stored) &&
      gas.role === stored.role &&
      modOf(gas) === modOf(stored)
      ? typed
      : held;
  });

  // The dive card sets the clock.
  const settings = pickValues(
    values,
    key => !isGasKey(key) && key !== 'clock' && key !== clockKey,
  );
  const stillTyped = Object.entries(typedSettings).filter(
    ([key, {value}]) => value === undefined || value === settings[key],
  );

  return {
    gasDrafts: gases.drafts,
    drafts: {
      ...draftsOfSettings(codecs, settings),
      ...Object.fromEntries(stillTyped),
    },
    actions: useStableCallbacks<EditDrafts['actions']>({
      setGas: draft => {
        const gas = readGas(draft);
        gases.setDraft(draft);
        onChange(
          isKnownGas(gas)
            ? {edits: {gases: {[draft.key]: gas}}}
            : {edits: {}, cleared: [draft.key]},
        );
      },
      removeGas: slot => {
        gases.forget(slot);
        onChange({edits: {gases: {[slot]: null}}});
      },
      setSettings: changed => {
        const read = readSettingDrafts(changed);
        setTypedSettings(before => ({...before, ...changed}));
        onChange({edits: {values: read.values}, cleared: read.unknownKeys});
      },
      forget: () => {
        gases.forget();
        setTypedSettings({});
      },
    }),
  };
};
