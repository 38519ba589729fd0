import {type ReactElement} from 'react';
import {layout} from '../../stylesheets';
import {useFormat} from '../format';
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
  const {t} = useFormat();
  const codecs = useGasCodecs();
  const label = t(`gas.${name}`);
  const field = {
    id: gasFieldId(draft.key, name),
    style: layout.narrowColumn,
    label,
    spoken: t('gas.field', {number, field: label}),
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
