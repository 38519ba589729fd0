import isEqual from 'fast-deep-equal';
import {useState} from 'react';
import {
  changedGas,
  completeValues,
  isKnownGas,
  pickValues,
  reordered,
  settingsCatalogue,
  withDecoLimit,
  type PartialProfile,
  type ProfileChange,
} from '../../diving';
import type {Gas, ProfileContent, SharedProfile} from '../../models';
import {useFormat} from '../format';
import {
  fieldText,
  useCodecs,
  useLeaveGuard,
  type FieldText,
  type LeaveGuard,
} from '../forms';
import {
  draftOfGas,
  gasFault,
  readGas,
  useGasCodecs,
  useGasDrafts,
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
  setAltitude: (altitude: FieldText<number | null>) => void;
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
  /** Empty at sea level. */
  altitude: FieldText<number | null>;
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
  /** Gives the key that an added gas gets. */
  apply: (change: ProfileChange) => number;
};

export const depthFieldId = 'plannedDepthM';

/** The profile in the editor, read anew at each keystroke. */
export const useProfileDraft = (opening: SharedProfile): ProfileDraft => {
  const {t} = useFormat();
  const codecs = useCodecs();
  const gasCodecs = useGasCodecs();
  const [initial] = useState(() => ({
    name: opening.name ?? '',
    depth: fieldText(gasCodecs.depth, opening.plannedDepthM),
    altitude: fieldText(gasCodecs.altitude, opening.altitudeM ?? null),
    /** The gases' keys. */
    order: [...opening.gases.keys()],
    // The mode follows from the gases, and goes when they go.
    settings: draftsOfSettings(
      codecs,
      pickValues(
        completeValues(opening),
        key => key !== 'diveMode' || opening.gases.length === 0,
      ),
    ),
  }));
  const [form, setForm] = useState(initial);
  const set = (changed: Partial<typeof form>): void =>
    setForm(before => ({...before, ...changed}));
  const {name, depth, altitude, order, settings} = form;
  const {drafts, setDraft} = useGasDrafts(opening.gases);
  const gases = order.flatMap(key => drafts[key] ?? []);
  const [openingGases] = useState(gases);
  const edited = !isEqual(form, initial) || !isEqual(gases, openingGases);

  /** Gases bring the limits that they need, and set the mode. */
  const setGases = (next: GasDraft[]): void => {
    const needed = withDecoLimit(
      next.length > 0 ? {ppo2Max: settingsCatalogue.ppo2Max.initial} : {},
      next.map(draft => ({...draft.base, ...readGas(draft)})),
    );
    const {diveMode, ...rest} = settings;
    if (
      Object.keys(needed).some(key => !(key in rest)) ||
      (diveMode && next.length > 0)
    ) {
      set({settings: {...draftsOfSettings(codecs, needed), ...rest}});
    }
    next.filter(draft => !gases.includes(draft)).forEach(setDraft);
    set({order: next.map(({key}) => key)});
  };

  const actions = useStableCallbacks<DraftActions>({
    rename: typed => set({name: typed}),
    setDepth: typed => set({depth: typed}),
    setAltitude: typed => set({altitude: typed}),
    setSettings: typed => set({settings: {...settings, ...typed}}),
    removeSetting: key =>
      set({
        settings: Object.fromEntries(
          Object.entries(settings).filter(([each]) => each !== key),
        ),
      }),
    setGas: draft =>
      setGases(gases.map(each => (each.key === draft.key ? draft : each))),
    moveGas: (key, by) => {
      const moved = [...gases];
      const index = order.indexOf(key);
      moved.splice(index + by, 0, ...moved.splice(index, 1));
      setGases(moved);
    },
    removeGas: key => setGases(gases.filter(each => each.key !== key)),
    restoreGas: (draft, index) =>
      setGases([...gases.slice(0, index), draft, ...gases.slice(index)]),
  });

  const read = gases.map(readGas);
  const hasGases = gases.length > 0;
  const {values, unknownKeys} = readSettingDrafts(settings);
  const altitudeM = (hasGases && altitude.value) || undefined;
  const diveFault = (
    id: string,
    label: 'plannedDepth' | 'altitude',
    text?: string,
  ): FieldFault[] =>
    text && hasGases
      ? [
          {
            id,
            text: t('common.labelled', {label: t(`profiles.${label}`), text}),
          },
        ]
      : [];
  const faults = [
    ...diveFault(depthFieldId, 'plannedDepth', depth.error),
    ...diveFault('altitudeM', 'altitude', altitude.error),
    ...gases.flatMap((draft, index) => gasFault(t, draft, index + 1) ?? []),
    ...settingFaults(t, settings),
  ];

  const apply = (change: ProfileChange): number => {
    const draftOf = (gas: Gas, key = drafts.length): GasDraft =>
      draftOfGas(gasCodecs, gas, key);
    if (change.kind === 'depth') {
      set({depth: fieldText(gasCodecs.depth, change.plannedDepthM)});
    } else if (change.kind === 'settings') {
      actions.setSettings(draftsOfSettings(codecs, change.values));
    } else {
      const changed = gases.map((draft, place) => {
        const gas = readGas(draft);
        return 'gas' in change && change.gas === place && isKnownGas(gas)
          ? draftOf(changedGas(gas, change), draft.key)
          : draft;
      });
      setGases(reordered(changed, change, draftOf));
    }
    return drafts.length;
  };

  return {
    ...useLeaveGuard(edited),
    edited,
    name,
    depth,
    altitude,
    gases,
    settings,
    faults,
    actions,
    apply,
    known: {
      values,
      altitudeM,
      gases: read,
      plannedDepthM: depth.value ?? null,
      unknownKeys:
        altitude.error && hasGases
          ? [...unknownKeys, 'altitudeM']
          : unknownKeys,
    },
    content:
      faults.length === 0
        ? {
            values,
            altitudeM,
            gases: read.filter(isKnownGas),
            plannedDepthM: depth.value ?? opening.plannedDepthM,
          }
        : null,
  };
};
