import moment from 'moment';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, View} from 'react-native';
import {localDay, readDate} from '../../diving';
import {layout} from '../../stylesheets';
import {useFormat} from '../format';
import {Button, TextField, type TextFieldProps} from '../generic';
import {exampleDate} from './codecs';
import type {Fields} from './draft';
import {useTextField, type FieldName} from './fields';
import type {EditForm} from './useEditForm';

/** Digits first, with separators and letters one tap away. */
export const dateKeyboard =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default';

type Props<Of extends Fields> = TextFieldProps & {
  form: EditForm<Of>;
  name: FieldName<Of, string>;
  /** Offers today and yesterday. */
  recent?: boolean;
  needsYear?: boolean;
};

/** Holds a date as typed, and says how `readDate` understands it. */
export const DateField = <Of extends Fields>({
  form,
  name,
  recent,
  needsYear,
  style,
  ...props
}: Props<Of>): ReactElement => {
  const field = useTextField(form, name);
  const {t, i18n} = useTranslation();
  const format = useFormat();
  const typed = readDate(field.value, i18n.language, localDay(), needsYear);
  const readings = typed.fault === 'ambiguous' ? (typed.readings ?? []) : [];
  const shortcuts = recent
    ? [
        {label: t('dateField.today'), day: localDay()},
        {label: t('dateField.yesterday'), day: localDay(1)},
      ]
    : [];
  const offers =
    readings.length > 0
      ? readings.map(day => ({label: format.date(day), day}))
      : shortcuts;
  const help =
    readings.length > 0
      ? t('dateField.ambiguous')
      : t('dateField.example', {example: exampleDate(format)});
  return (
    <View style={[layout.tight, style]}>
      <TextField
        keyboardType={dateKeyboard}
        autoCorrect={false}
        autoCapitalize="none"
        selectTextOnFocus
        maxLength={40}
        hint={
          typed.value
            ? moment.utc(typed.value).locale(i18n.language).format('dddd, LL')
            : help
        }
        {...field}
        {...props}
      />
      {offers.length > 0 && (
        <View style={layout.columns}>
          {offers.map(({label, day}) => (
            <Button
              key={day}
              label={label}
              onPress={() => field.onChangeText(format.date(day))}
              style={layout.grow}
            />
          ))}
        </View>
      )}
    </View>
  );
};
