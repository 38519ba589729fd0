import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  applyChange,
  completeValues,
  isKnownGas,
  pickValues,
  placesAfter,
  settingsCatalogue,
  withDecoLimit,
  type PartialProfile,
  type ProfileChange,
} from '../../diving';
import type {ProfileContent, SharedProfile} from '../../models';
import {
  asIs,
  fieldText,
  useCodecs,
  useEditForm,
  useField,
  type FieldText,
  type LeaveGuard,
} from '../forms';
import {
  draftOfGas,
  gasFault,
  readGas,
  useGasCodecs,
  type FieldFault,
  type GasDraft,
} from '../gases';
import {useStableCallbacks} from '../generic';
import {
  draftsOfSettings,
  readSettingDrafts,
  settingFaults,
  type SettingDrafts,
} from '../settings';

type DraftActions = {
  rename: (name: string) => void;
  setDepth: (depth: FieldText<number>) => void;
  setSettings: (drafts: SettingDrafts) => void;
  removeSetting: (key: string) => void;
  setGas: (draft: GasDraft) => void;
  moveGas: (key: number, by: -1 | 1) => void;
  removeGas: (key: number) => void;
  restoreGas: (draft: GasDraft, index: number) => void;
};

export type ProfileDraft = LeaveGuard & {
  /** Empty while the name follows the gases. */
  name: string;
  depth: FieldText<number>;
  gases: GasDraft[];
  settings: SettingDrafts;
  edited: boolean;
  /** What has a valid value so far. */
  known: PartialProfile;
  /** Null while a field has none. */
  content: ProfileContent | null;
  faults: FieldFault[];
  /** These keep their identity, so that a keystroke redraws only what it changed. */
  actions: DraftActions;
  /** Gives the key of a gas that it added. */
  apply: (change: ProfileChange) => number | undefined;
};

export const depthFieldId = 'plannedDepthM';

const fields = {
  name: asIs<string>(),
  depth: asIs<FieldText<number>>(),
  gases: asIs<GasDraft[]>(),
  settings: asIs<SettingDrafts>(),
};

/** The profile in the editor, read anew at each keystroke. */
export const useProfileDraft = (opening: SharedProfile): ProfileDraft => {
  const {t} = useTranslation();
  const codecs = useCodecs();
  const gasCodecs = useGasCodecs();
  const [initial] = useState(() => ({
    name: opening.name ?? '',
    depth: fieldText(gasCodecs.depth, opening.plannedDepthM),
    gases: opening.gases.map((gas, key) => draftOfGas(gasCodecs, gas, key)),
    // The mode follows from the gases, and goes when they go.
    settings: draftsOfSettings(
      codecs,
      pickValues(
        completeValues(opening),
        key => key !== 'diveMode' || opening.gases.length === 0,
      ),
    ),
  }));
  const form = useEditForm({fields, initial});
  const [name, depth, gases, settings] = [
    useField(form, 'name'),
    useField(form, 'depth'),
    useField(form, 'gases'),
    useField(form, 'settings'),
  ];
  const nextKey = useRef(opening.gases.length);

  /** Gases bring the limits that they need. */
  const setGases = (drafts: GasDraft[]): void => {
    const set = drafts.map(draft => ({...draft.base, ...readGas(draft)}));
    const needed = withDecoLimit(
      set.length > 0 ? {ppo2Max: settingsCatalogue.ppo2Max.initial} : {},
      set,
    );
    const {diveMode, ...rest} = settings.value;
    if (
      Object.keys(needed).some(key => !(key in rest)) ||
      (diveMode && set.length > 0)
    ) {
      settings.onChange({...draftsOfSettings(codecs, needed), ...rest});
    }
    gases.onChange(drafts);
  };

  const actions = useStableCallbacks<DraftActions>({
    rename: name.onChange,
    setDepth: depth.onChange,
    setSettings: drafts => settings.onChange({...settings.value, ...drafts}),
    removeSetting: key =>
      settings.onChange(
        Object.fromEntries(
          Object.entries(settings.value).filter(([each]) => each !== key),
        ),
      ),
    setGas: draft =>
      setGases(
        gases.value.map(each => (each.key === draft.key ? draft : each)),
      ),
    moveGas: (key, by) => {
      const moved = [...gases.value];
      const index = moved.findIndex(each => each.key === key);
      moved.splice(index + by, 0, ...moved.splice(index, 1));
      setGases(moved);
    },
    removeGas: key => setGases(gases.value.filter(each => each.key !== key)),
    restoreGas: (draft, index) =>
      setGases([
        ...gases.value.slice(0, index),
        draft,
        ...gases.value.slice(index),
      ]),
  });

  const read = gases.value.map(readGas);
  const {values, unknownKeys} = readSettingDrafts(settings.value);
  const {value: plannedDepthM = null, error: depthError} = depth.value;
  const faults = [
    ...(depthError && read.length > 0
      ? [
          {
            id: depthFieldId,
            text: t('common.labelled', {
              label: t('profiles.plannedDepth'),
              text: depthError,
            }),
          },
        ]
      : []),
    ...gases.value.flatMap(
      (draft, index) => gasFault(t, draft, index + 1) ?? [],
    ),
    ...settingFaults(t, settings.value),
  ];
  const content =
    faults.length === 0
      ? {
          values,
          gases: read.filter(isKnownGas),
          plannedDepthM: plannedDepthM ?? opening.plannedDepthM,
        }
      : null;

  const apply = (change: ProfileChange): number | undefined => {
    if (change.kind === 'depth') {
      depth.onChange(fieldText(gasCodecs.depth, change.plannedDepthM));
    } else if (change.kind === 'settings') {
      actions.setSettings(draftsOfSettings(codecs, change.values));
    } else {
      const changed = content && applyChange(content, change).gases;
      setGases(
        placesAfter(read.length, change).flatMap((place, index) => {
          const draft = gases.value[place];
          const gas =
            change.kind === 'add'
              ? !draft && change.added
              : place === change.gas && changed?.[index];
          return gas
            ? draftOfGas(gasCodecs, gas, draft?.key ?? nextKey.current++)
            : (draft ?? []);
        }),
      );
    }
    return change.kind === 'add' ? nextKey.current - 1 : undefined;
  };

  return {
    question: form.question,
    leave: form.leave,
    edited: form.edited,
    name: name.value,
    depth: depth.value,
    gases: gases.value,
    settings: settings.value,
    known: {values, unknownKeys, plannedDepthM, gases: read},
    content,
    faults,
    actions,
    apply,
  };
};
