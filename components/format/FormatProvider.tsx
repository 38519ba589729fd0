import {
  useMemo,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import type {Units} from '../../models';
import {selectUnits, useAppSelector} from '../../store';
import {createFormat} from './format';
import {FormatContext, useFormat} from './useFormat';

export const FormatProvider = ({
  children,
  pinned,
}: {
  children: ReactNode;
  pinned?: Units;
}): ReactElement => {
  const {t, i18n} = useTranslation();
  const units = useAppSelector(state => pinned ?? selectUnits(state));
  const format = useMemo(
    () => createFormat(t, i18n.language, units),
    [t, i18n.language, units],
  );
  return <FormatContext value={format}>{children}</FormatContext>;
};

/** For a form that holds depths as text: a typed 30 m must not become 30 ft when the units change. */
export const inOpeningUnits = <Props extends object>(
  Form: ComponentType<Props>,
): ComponentType<Props> =>
  function InOpeningUnits(props) {
    const [units] = useState(useFormat().units);
    return (
      <FormatProvider pinned={units}>
        <Form {...props} />
      </FormatProvider>
    );
  };
