import {weakMapMemoize} from '@reduxjs/toolkit';
import {useCallback, useState} from 'react';
import type {Gas} from '../../models';
import {draftOfGas, useGasCodecs, type GasDraft} from './gasDraft';

/** Decides what a gas's fields show, from what was typed and from the gas as it now is. */
export type DraftMerge = (
  typed: GasDraft | undefined,
  held: GasDraft | undefined,
) => GasDraft | undefined;

const heldDraft = weakMapMemoize(draftOfGas);

const typedFirst: DraftMerge = (typed, held) => typed ?? held;

/** For a fill: O2 and He start empty, and an empty field means the gas as it now is. */
export const asAnalysis: DraftMerge = (typed, held) =>
  held && {
    ...held,
    o2: typed?.o2.text.trim() ? typed.o2 : {...held.o2, text: ''},
    he: typed?.he.text.trim() ? typed.he : {...held.he, text: ''},
  };

export type GasDrafts = {
  /** In the order of their keys. */
  drafts: GasDraft[];
  /** A draft with a new key adds a gas. */
  setDraft: (draft: GasDraft) => void;
  /** Forgets what was typed for one gas, or for all. */
  forget: (key?: number) => void;
};

/** Holds what is typed over these gases, which may change meanwhile. A gas's key is its index, and null is a slot that is off. */
export const useGasDrafts = (
  gases: (Gas | null)[],
  merge = typedFirst,
): GasDrafts => {
  const codecs = useGasCodecs();
  const [typed, setTyped] = useState<Record<number, GasDraft | undefined>>({});
  const keys = new Set([...gases.keys(), ...Object.keys(typed).map(Number)]);
  return {
    drafts: [...keys].flatMap(key => {
      const gas = gases[key];
      return (
        merge(typed[key], gas ? heldDraft(codecs, gas, key) : undefined) ?? []
      );
    }),
    setDraft: useCallback(
      draft => setTyped(before => ({...before, [draft.key]: draft})),
      [],
    ),
    forget: useCallback(
      key =>
        setTyped(before =>
          key === undefined ? {} : {...before, [key]: undefined},
        ),
      [],
    ),
  };
};
