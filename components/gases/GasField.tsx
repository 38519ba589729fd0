import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {layout} from '../../stylesheets';
import {ParsedField} from '../forms';
import type {TextFieldProps} from '../generic';
import {
  gasFieldId,
  isOverfull,
  modOfDraft,
  useGasCodecs,
  withTypedMod,
  withTypedO2,
  type GasDraft,
} from './gasDraft';

type Props = Partial<Omit<TextFieldProps, 'id' | 'value' | 'onChange'>> & {
  name: 'o2' | 'he' | 'mod';
  draft: GasDraft;
  /** The gas's place or slot, counted from 1. */
  number: number;
  onChange: (draft: GasDraft) => void;
};

/** One of a gas's three fields. `gasFault` has its message. */
export const GasField = ({
  name,
  draft,
  number,
  onChange,
  ...props
}: Props): ReactElement => {
  const {t} = useTranslation();
  const codecs = useGasCodecs();
  const words = useMemo(() => {
    const label = t(`gas.${name}`);
    return {label, spoken: t('gas.field', {number, field: label})};
  }, [name, number, t]);
  const field = {
    id: gasFieldId(draft.key, name),
    style: layout.narrowColumn,
    ...words,
    ...props,
  };
  return name === 'mod' ? (
    <ParsedField
      {...field}
      codec={codecs.mod}
      value={modOfDraft(draft)}
      onChange={mod => onChange(withTypedMod(draft, mod))}
    />
  ) : (
    <ParsedField
      {...field}
      codec={codecs[name]}
      value={draft[name]}
      error={isOverfull(draft)}
      onChange={typed =>
        onChange(
          name === 'o2' ? withTypedO2(draft, typed) : {...draft, he: typed},
        )
      }
    />
  );
};
