import isEqual from 'fast-deep-equal';
import {useMemo, useState} from 'react';
import {air, modeFor, pickValues} from '../../diving';
import type {Gas, ProfileContent, SettingValue} from '../../models';

export type Draft = ProfileContent & {name: string};

export type DraftActions = {
  rename: (name: string) => void;
  setDepth: (plannedDepthM: number) => void;
  setSetting: (key: string, value: SettingValue) => void;
  removeSetting: (key: string) => void;
  addGas: () => void;
  setGas: (index: number, gas: Gas) => void;
  moveGas: (index: number, by: -1 | 1) => void;
  removeGas: (index: number) => void;
};

/** A gas keeps its key when it moves, so that half-typed text moves with it. */
type Row = {key: number; gas: Gas};
type State = Omit<Draft, 'gases'> & {rows: Row[]};

const nextGas = (gases: Gas[]): Gas => {
  if (gases.length === 0) {
    return {...air, role: 'bottom'};
  }
  const has = (o2: number): boolean => gases.some(gas => gas.o2 === o2);
  return modeFor(gases) === 'ccr'
    ? {...air, role: 'bailout'}
    : {o2: has(50) && !has(100) ? 100 : 50, he: 0, role: 'deco'};
};

const draftOf = ({rows, ...rest}: State): Draft => ({
  ...rest,
  gases: rows.map(({gas: {modLimitM, ...gas}}) =>
    modLimitM === undefined ? gas : {...gas, modLimitM},
  ),
});

type DraftHandle = {
  draft: Draft;
  gasKeys: number[];
  edited: boolean;
  actions: DraftActions;
};

/** The profile in the editor. */
export const useDraft = (start: Draft): DraftHandle => {
  const [opened] = useState<State>(() => ({
    name: start.name,
    plannedDepthM: start.plannedDepthM,
    values: start.values,
    rows: start.gases.map((gas, key) => ({key, gas})),
  }));
  const [state, setState] = useState(opened);

  const actions = useMemo((): DraftActions => {
    const change = (to: (now: State) => Partial<State>): void =>
      setState(now => ({...now, ...to(now)}));
    return {
      rename: name => change(() => ({name})),
      setDepth: plannedDepthM => change(() => ({plannedDepthM})),
      setSetting: (key, value) =>
        change(({values}) => ({values: {...values, [key]: value}})),
      removeSetting: key =>
        change(({values}) => ({
          values: pickValues(values, each => each !== key),
        })),
      addGas: () =>
        change(({rows}) => ({
          rows: [
            ...rows,
            {
              key: Math.max(-1, ...rows.map(row => row.key)) + 1,
              gas: nextGas(rows.map(row => row.gas)),
            },
          ],
        })),
      setGas: (index, gas) =>
        change(({rows}) => ({
          rows: rows.map((row, at) => (at === index ? {...row, gas} : row)),
        })),
      moveGas: (index, by) =>
        change(({rows}) => {
          const moved = [...rows];
          moved.splice(index + by, 0, ...moved.splice(index, 1));
          return {rows: moved};
        }),
      removeGas: index =>
        change(({rows}) => ({rows: rows.filter((_, at) => at !== index)})),
    };
  }, []);

  const draft = draftOf(state);
  return {
    draft,
    actions,
    gasKeys: state.rows.map(row => row.key),
    edited: !isEqual(draft, draftOf(opened)),
  };
};
