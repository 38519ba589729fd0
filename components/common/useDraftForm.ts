import {useState} from 'react';
import {
  useController,
  useForm,
  type Control,
  type FieldErrors,
  type FieldPathByValue,
  type FieldValues,
  type DefaultValues,
  type RefCallBack,
  type UseFormReturn,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Wording} from './fieldReader';
import {useFormat} from './useFormat';

export type DraftReading<Draft, Value> = {
  value: Value;
  errors: Partial<Record<keyof Draft, string>>;
};

/** A form of typed text, which `read` turns into a value or into messages. */
export const useDraftForm = <Draft extends FieldValues, Value>(
  open: (wording: Wording) => Draft,
  read: (
    wording: Wording,
    draft: Draft,
    opened: Draft,
  ) => DraftReading<Draft, Value>,
): UseFormReturn<Draft, unknown, Value> => {
  const {t, i18n} = useTranslation();
  const wording = {t, format: useFormat(), language: i18n.language};
  const [opened] = useState(() => open(wording));
  return useForm<Draft, unknown, Value>({
    defaultValues: opened as DefaultValues<Draft>,
    resolver: draft => {
      const {value, errors} = read(wording, draft, opened);
      const faults = Object.entries(errors).map(([name, message]) => [
        name,
        {type: 'validate', message},
      ]);
      return faults.length > 0
        ? {values: {}, errors: Object.fromEntries(faults) as FieldErrors<Draft>}
        : {values: value, errors: {}};
    },
  });
};

type TextBinding = {
  ref: RefCallBack;
  value: string;
  onChangeText: (text: string) => void;
  error: string | undefined;
};

/** The props that tie a text field to the form. A failed save focuses the first fault. */
export const useTextBinding = <Draft extends FieldValues, Value>(
  control: Control<Draft, unknown, Value>,
  name: FieldPathByValue<Draft, string>,
  /** Fields whose message depends on this one. */
  deps?: FieldPathByValue<Draft, string>[],
): TextBinding => {
  const {field, fieldState} = useController({control, name, rules: {deps}});
  return {
    ref: field.ref,
    value: field.value,
    onChangeText: field.onChange,
    error: fieldState.error?.message,
  };
};
