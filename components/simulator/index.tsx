import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';

export const simulatorScreens = (_t: TFunction): ReactElement | null => null;
