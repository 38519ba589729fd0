import isEqual from 'fast-deep-equal';
import {useCallback, useState} from 'react';

/**
 * The text of a field whose value lives elsewhere. It stays as typed until the
 * value changes from outside, and an untouched value is never read back from text.
 */
export const useTyped = <Value, Text>(
  value: Value,
  show: (value: Value) => Text,
): [Text, (text: Text, meaning: Value) => void] => {
  const [typed, setTyped] = useState<{text: Text; meaning: Value} | null>(null);
  const type = useCallback(
    (text: Text, meaning: Value) => setTyped({text, meaning}),
    [],
  );
  return [
    typed && isEqual(typed.meaning, value) ? typed.text : show(value),
    type,
  ];
};
