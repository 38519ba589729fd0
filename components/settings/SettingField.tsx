import isEqual from 'fast-deep-equal';
import {memo, useMemo, useState, type ReactElement} from 'react';
import {isSettingKey, settingsCatalogue, type Setting} from '../../diving';
import type {SettingValue} from '../../models';
import {settingName, settingText, useFormat} from '../format';
import {ParsedField, useCodecs} from '../forms';
import {Choice, Toggle} from '../generic';
import {settingCodec, type SettingDraft} from './settingDraft';

export type SettingFieldProps = {
  name: string;
  /** Undefined for a number that a profile leaves to the computer. */
  draft: SettingDraft | undefined;
  /** What the computer holds. */
  current?: SettingValue;
  invalid?: boolean;
  onChange: (key: string, draft: SettingDraft) => void;
  /** Called when its field is emptied, where that is allowed. */
  onEmptied?: (key: string) => void;
};

const empty: SettingDraft = {text: '', value: ''};

/** One setting, in the control that its type calls for. */
export const SettingField = memo(
  ({
    name,
    draft = empty,
    current,
    invalid,
    onChange,
    onEmptied,
  }: SettingFieldProps): ReactElement => {
    const format = useFormat();
    const {t} = format;
    const codecs = useCodecs();
    const label = settingName(t, name);
    const [example] = useState(current ?? draft.value);
    const codec = useMemo(
      () => settingCodec(codecs, name, example),
      [codecs, example, name],
    );
    const choose = (value: SettingValue): void =>
      onChange(name, {text: '', value});

    if (codec) {
      return (
        <ParsedField
          id={name}
          label={label}
          codec={codec}
          value={draft}
          error={invalid}
          placeholder={onEmptied && '–'}
          onChange={typed =>
            onEmptied && typed.text === ''
              ? onEmptied(name)
              : onChange(name, typed)
          }
        />
      );
    }
    const setting: Setting | null = isSettingKey(name)
      ? settingsCatalogue[name]
      : null;
    if (setting?.type !== 'choice') {
      return (
        <Toggle label={label} value={draft.value === true} onChange={choose} />
      );
    }
    const options = [
      ...new Set([
        ...setting.options,
        ...(current === undefined ? [] : [current]),
      ]),
    ];
    return (
      <Choice
        label={label}
        options={options.map(value => ({
          value,
          label: settingText(t, format, name, value),
        }))}
        value={draft.value}
        onChange={choose}
      />
    );
  },
  isEqual,
);
