import {useContext, type ReactElement, type SyntheticEvent} from 'react';
import {useColorScheme} from 'react-native';
import {chartFont, radius, touchTarget, usePalette} from '../../stylesheets';
import {Busy} from '../generic';
import type {DatePickerProps} from './DatePicker';

/** The browser's own input. It holds its text itself, since a half-typed date has no value. */
export const DatePicker = (props: DatePickerProps): ReactElement => {
  const palette = usePalette();
  const style = {
    minHeight: touchTarget,
    padding: '0 10px',
    font: `17px ${chartFont}`,
    color: palette.text,
    background: palette.page,
    border: `1px solid ${palette.outline}`,
    borderRadius: radius.button,
    colorScheme: useColorScheme() === 'dark' ? 'dark' : 'light',
  };
  // A half-typed date must not pass as an empty field.
  const report = ({currentTarget: input}: SyntheticEvent<HTMLInputElement>) =>
    props.onChange(input.validity.badInput ? '?' : input.value);
  return (
    <input
      type={props.mode}
      aria-label={props.label}
      defaultValue={props.value}
      max={props.mode === 'date' ? '9999-12-31' : undefined}
      disabled={useContext(Busy)}
      onChange={report}
      onBlur={report}
      style={style}
    />
  );
};
