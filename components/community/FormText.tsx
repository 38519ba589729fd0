import type {ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {TextField, type TextFieldProps} from '../generic';

type Props<Values extends FieldValues> = TextFieldProps & {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** The rule that the server applies, or a check that returns its own message. */
  rule: z.ZodString | ((text: string) => string | null);
};

/** A text field of a form. Long text is refused with a message, never cut. */
export const FormText = <Values extends FieldValues>({
  control,
  name,
  rule,
  ...input
}: Props<Values>): ReactElement => {
  const {t} = useTranslation();
  const faultOf = (text: string): string | null => {
    if (typeof rule === 'function') {
      return rule(text);
    }
    switch (rule.safeParse(text).error?.issues[0]?.code) {
      case undefined:
        return null;
      case 'too_small':
        return t('community.required');
      default:
        return t('community.tooLong', {
          length: text.trim().length,
          max: Number(rule.maxLength),
        });
    }
  };
  const {field, fieldState} = useController({
    control,
    name,
    rules: {validate: text => faultOf(text) ?? true},
  });
  const {ref, value, onChange: onChangeText} = field;
  const binding = {ref, value, onChangeText, error: fieldState.error?.message};
  return <TextField {...input} {...binding} />;
};
