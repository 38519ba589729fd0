import type {ReactElement} from 'react';
import {Choice, TextField, type TextFieldProps} from '../generic';
import type {DraftOf, Fields} from './draft';
import {useField, type EditForm} from './useEditForm';

export type FieldName<Of extends Fields, Draft> = string &
  {
    [Name in keyof Of]: DraftOf<Of>[Name] extends Draft ? Name : never;
  }[keyof Of];

type TextBinding = Partial<TextFieldProps> & {
  value: string;
  onChangeText: (text: string) => void;
};

/** The props that tie a text field to its form. */
export const useTextField = <Of extends Fields>(
  form: EditForm<Of>,
  name: FieldName<Of, string>,
): TextBinding => {
  const {value, onChange, ...field} = useField(form, name);
  return {
    ...form.fields[name]?.input,
    ...field,
    value: value as string,
    onChangeText: onChange as (text: string) => void,
  };
};

type FormFieldProps<Of extends Fields> = TextFieldProps & {
  form: EditForm<Of>;
  name: FieldName<Of, string>;
};

/** A text field of a form. Its message appears once the form has been submitted. */
export const FormField = <Of extends Fields>({
  form,
  name,
  ...props
}: FormFieldProps<Of>): ReactElement => (
  <TextField {...useTextField(form, name)} {...props} />
);

type FormChoiceProps<
  Of extends Fields,
  Name extends keyof Of & string,
  Value,
> = {
  form: EditForm<Of>;
  name: Name;
  label: string;
  values: readonly Value[];
  labelOf: (value: Value) => string;
};

export const FormChoice = <
  Of extends Fields,
  Name extends keyof Of & string,
  Value extends DraftOf<Of>[Name],
>({
  form,
  name,
  label,
  values,
  labelOf,
}: FormChoiceProps<Of, Name, Value>): ReactElement => {
  const {value, onChange} = useField(form, name);
  return (
    <Choice
      label={label}
      options={values.map(each => ({value: each, label: labelOf(each)}))}
      value={value}
      onChange={onChange}
    />
  );
};
