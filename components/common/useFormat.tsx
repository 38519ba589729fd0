import {
  createContext,
  useContext,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {selectUnits, useAppSelector} from '../../store';
import {createFormat, type Format} from './format';

const FormatContext = createContext<Format | null>(null);

export const FormatProvider = ({
  children,
}: {
  children: ReactNode;
}): ReactElement => {
  const {t, i18n} = useTranslation();
  const units = useAppSelector(selectUnits);
  const format = useMemo(
    () => createFormat(t, i18n.language, units),
    [t, i18n.language, units],
  );
  return <FormatContext value={format}>{children}</FormatContext>;
};

/** Figures as text, in the diver's language and units. */
export const useFormat = (): Format => useContext(FormatContext) as Format;
