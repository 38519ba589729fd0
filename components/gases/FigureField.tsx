import type {ReactElement} from 'react';
import {
  depthIn,
  depthToMetres,
  depthUnit,
  readNumber,
  roundTo,
  type NumberRule,
} from '../../diving';
import {useFormat} from '../format';
import {NumberField, type TextFieldProps} from '../generic';
import {useTyped} from './useTyped';

type Props = Pick<TextFieldProps, 'label' | 'error' | 'hint' | 'style'> & {
  /** Metric; NaN while the text is no number. */
  value: number;
  /** A rule in metres is shown in whole feet where the diver uses them. */
  rule: NumberRule;
  onChange: (value: number) => void;
};

const inFeet = ({min, max}: NumberRule): NumberRule => ({
  unit: depthUnit('imperial'),
  decimals: 0,
  min: Math.ceil(depthIn('imperial', min)),
  max: Math.floor(depthIn('imperial', max)),
});

/** A number with its unit, and the message for what is wrong with it. */
export const FigureField = ({
  value,
  rule,
  onChange,
  error,
  ...field
}: Props): ReactElement => {
  const format = useFormat();
  const units = rule.unit === 'm' ? format.units : 'metric';
  const shownRule = units === 'metric' ? rule : inFeet(rule);
  const show = (metric: number): string => {
    if (units === 'metric') {
      return format.number(metric, rule.unit === 'm' ? 2 : 4);
    }
    // 120 m rounds to 394 ft, which would be out of range if typed.
    const feet = depthIn(units, metric);
    const sound = metric >= rule.min && metric <= rule.max;
    return format.number(
      sound ? Math.min(Math.max(feet, shownRule.min), shownRule.max) : feet,
    );
  };
  const [{text, touched}, setText] = useTyped(value, metric => ({
    text: Number.isNaN(metric) ? '' : show(metric),
    touched: false,
  }));
  const {fault} = readNumber(text, shownRule);
  // A depth that was typed in feet may be no whole metre.
  const shownFault = !touched && fault === 'notWhole' ? undefined : fault;
  return (
    <NumberField
      {...field}
      keypad={shownRule.decimals > 0 ? 'decimal' : 'whole'}
      unit={format.unit(shownRule.unit)}
      value={text}
      error={shownFault ? format.typingFault(shownFault, shownRule) : error}
      onChangeText={typedText => {
        const typed = readNumber(typedText, shownRule);
        const usable =
          !typed.fault || (typed.fault === 'outOfRange' && units === 'metric');
        const metric = usable
          ? roundTo(depthToMetres(units, typed.value ?? NaN), 4)
          : NaN;
        setText({text: typedText, touched: true}, metric);
        onChange(metric);
      }}
    />
  );
};
