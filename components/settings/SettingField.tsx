import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  isSettingKey,
  settingsCatalogue,
  type NumberRule,
  type Setting,
} from '../../diving';
import type {SettingValue} from '../../models';
import {layout} from '../../stylesheets';
import {settingName, settingText, useFormat} from '../format';
import {FigureField} from '../gases/FigureField';
import {
  AppText,
  Banner,
  Choice,
  IconButton,
  TextField,
  Toggle,
} from '../generic';

type Props = {
  name: string;
  value: SettingValue;
  /** What the computer holds, where an edit of it may be pending. */
  held?: SettingValue;
  message?: string;
  /** A number that can't be read comes as an empty string, which no check passes. */
  onChange: (key: string, value: SettingValue) => void;
  onRemove?: (key: string) => void;
};

const anyNumber: NumberRule = {unit: 'none', min: -1e9, max: 1e9, decimals: 4};

const Control = ({
  name,
  value,
  held = value,
  message,
  onChange,
}: Props): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const label = settingName(t, name);
  const setting: Setting | null = isSettingKey(name)
    ? settingsCatalogue[name]
    : null;
  const change = (next: SettingValue): void => onChange(name, next);
  if (setting?.type === 'choice') {
    const options = [...new Set([...setting.options, held])].map(option => ({
      value: option,
      label: settingText(t, format, name, option),
    }));
    return (
      <Choice label={label} options={options} value={value} onChange={change} />
    );
  }
  if (setting ? setting.type === 'switch' : typeof held === 'boolean') {
    return <Toggle label={label} value={value === true} onChange={change} />;
  }
  if (setting?.type === 'number' || typeof held === 'number') {
    return (
      <FigureField
        label={label}
        rule={setting?.type === 'number' ? setting : anyNumber}
        value={typeof value === 'number' ? value : NaN}
        error={Boolean(message)}
        onChange={figure => change(Number.isNaN(figure) ? '' : figure)}
      />
    );
  }
  return (
    <TextField
      label={label}
      value={String(value)}
      maxLength={200}
      autoCapitalize="none"
      onChangeText={change}
    />
  );
};

/** One setting, in the control that its type calls for. */
export const SettingField = memo((props: Props): ReactElement => {
  const {name, value, held, message, onRemove} = props;
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <View style={layout.tight}>
      <View style={layout.bottomRow}>
        <View style={layout.fill}>
          <Control {...props} />
        </View>
        {onRemove && (
          <IconButton
            icon="close"
            label={t('settings.leaveOut', {name: settingName(t, name)})}
            onPress={() => onRemove(name)}
          />
        )}
      </View>
      {message ? <Banner tone="danger" text={message} /> : null}
      {held !== undefined && held !== value && (
        <AppText kind="small" colour="caution">
          {t('settings.pendingOver', {
            value: settingText(t, format, name, held),
          })}
        </AppText>
      )}
    </View>
  );
});
