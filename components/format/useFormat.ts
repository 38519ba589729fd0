import {createContext, useContext} from 'react';
import type {Format} from './format';

export const FormatContext = createContext<Format | null>(null);

/** Words and figures, in the diver's language and units. */
export const useFormat = (): Format => useContext(FormatContext) as Format;
