import {createContext, memo, useContext, type ReactElement} from 'react';
import {useFormat} from '../format';
import {
  Note,
  TextField,
  useStableCallback,
  type TextFieldProps,
} from '../generic';
import type {Codec, Parsed} from './codecs';

/** A field's text with its meaning. One that is never touched keeps its exact value. */
export type FieldText<Value> = {text: string} & Parsed<Value>;

export const fieldText = <Value,>(
  codec: Codec<Value>,
  value: Value,
): FieldText<Value> => ({text: codec.show(value), value});

/** Names the field that should take the focus. A new object asks again. */
export const FocusRequest = createContext<{id: string} | null>(null);

type Props<Value> = Omit<TextFieldProps, 'value' | 'onChange'> & {
  /** For `FocusRequest`. */
  id: string;
  codec: Codec<Value>;
  value: FieldText<Value>;
  onChange: (value: FieldText<Value>) => void;
};

/** A field that is read at each keystroke. It marks a fault, and leaves its message to `FieldMessage`. */
export const ParsedField = <Value,>({
  id,
  codec,
  value,
  onChange,
  error,
  ...props
}: Props<Value>): ReactElement => {
  const request = useContext(FocusRequest);
  return (
    <TextField
      {...codec.input}
      {...props}
      focusRequest={request?.id === id && request}
      value={value.text}
      error={value.error !== undefined || Boolean(error)}
      onChangeText={useStableCallback(text =>
        onChange({text, ...codec.read(text)}),
      )}
    />
  );
};

/** Stands below a row of fields, which are too narrow to hold it. */
export const FieldMessage = memo(
  ({label, error}: {label: string; error?: string}) => {
    const {t} = useFormat();
    return error ? (
      <Note tone="danger" text={t('common.labelled', {label, text: error})} />
    ) : null;
  },
);
