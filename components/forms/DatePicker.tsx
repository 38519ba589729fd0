import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import {useContext, type ReactElement} from 'react';
import {Platform, View} from 'react-native';
import {dayFormat} from '../../diving';
import {layout} from '../../stylesheets';
import {useFormat} from '../format';
import {Busy, Button, IconButton} from '../generic';

export type DatePickerProps = {
  label: string;
  mode: 'date' | 'time';
  /** 2026-05-23, 09:30 or empty. */
  value: string;
  optional: boolean;
  onChange: (value: string) => void;
};

/** The phone's own picker. It runs in UTC, so that no zone or summer time moves what was picked. */
export const DatePicker = ({
  label,
  mode,
  value,
  optional,
  onChange,
}: DatePickerProps): ReactElement => {
  const {t, language} = useFormat();
  const busy = useContext(Busy);
  const pattern = mode === 'date' ? dayFormat : 'HH:mm';
  const shown = moment.utc(value || moment().format(pattern), pattern);
  const pick = (date: Date): void => onChange(moment.utc(date).format(pattern));
  const picker = {
    mode,
    value: shown.toDate(),
    timeZoneName: 'UTC',
    onValueChange: (_: unknown, date: Date) => pick(date),
  };
  const text = value
    ? shown.locale(language).format(mode === 'date' ? 'll' : 'LT')
    : t('dateField.choose');
  // Android's picker is a dialog. That of iOS stands in the form, and can't be empty.
  const inline = Platform.OS === 'ios';
  return (
    <View style={layout.wrap}>
      {inline && value ? (
        <DateTimePicker
          {...picker}
          display="compact"
          locale={language}
          accessibilityLabel={label}
          disabled={busy}
        />
      ) : (
        <Button
          label={text}
          spoken={t('common.labelled', {label, text})}
          onPress={() =>
            inline ? pick(picker.value) : DateTimePickerAndroid.open(picker)
          }
          style={layout.grow}
        />
      )}
      {optional && value !== '' && (
        <IconButton
          icon="close"
          label={t('dateField.clear', {label})}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
};
