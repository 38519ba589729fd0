import isEqual from 'fast-deep-equal';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  isGasKey,
  isSettingKey,
  settingGroups,
  settingKeys,
  settingsCatalogue,
} from '../../diving';
import type {Finding, SettingValue, SettingValues} from '../../models';
import {layout} from '../../stylesheets';
import {useFormat} from '../format';
import {findingText} from '../gases/findingText';
import {AppText} from '../generic';
import {SettingField} from './SettingField';

type Props = {
  /** Each key gets a field, in its group. Gas keys are passed over. */
  values: SettingValues;
  held?: SettingValues;
  /** Those that `isShownBesideSetting` stand beside their field. */
  findings: Finding[];
  onChange: (key: string, value: SettingValue) => void;
  onRemove?: (key: string) => void;
  /** Keys that can't be removed. */
  fixed?: string[];
};

const keyOf = (finding: Finding): string | null => {
  switch (finding.code) {
    case 'settingOrder':
      return finding.key;
    case 'modeUnsupported':
      return 'diveMode';
    default:
      return null;
  }
};

/** A field says for itself when it is out of range. */
export const isShownBesideSetting = (finding: Finding): boolean =>
  finding.code === 'settingRange' || keyOf(finding) !== null;

export const SettingsForm = memo(
  ({
    values,
    held,
    findings,
    onChange,
    onRemove,
    fixed,
  }: Props): ReactElement => {
    const {t} = useTranslation();
    const format = useFormat();
    const groups = [
      ...settingGroups.map(group => ({
        group,
        keys: settingKeys.filter(
          key => key in values && settingsCatalogue[key].group === group,
        ),
      })),
      {
        group: 'other',
        keys: Object.keys(values).filter(
          key => !isSettingKey(key) && !isGasKey(key),
        ),
      } as const,
    ].filter(({keys}) => keys.length > 0);
    return (
      <>
        {groups.map(({group, keys}) => (
          <View key={group} style={layout.stack}>
            <AppText kind={held ? 'section' : 'strong'}>
              {t(`settings.groups.${group}`)}
            </AppText>
            {keys.map(key => {
              const finding = findings.find(each => keyOf(each) === key);
              return (
                <SettingField
                  key={`${key} ${format.units}`}
                  name={key}
                  value={values[key] ?? ''}
                  held={held?.[key]}
                  message={finding && findingText(t, format, finding)}
                  onChange={onChange}
                  onRemove={fixed?.includes(key) ? undefined : onRemove}
                />
              );
            })}
          </View>
        ))}
      </>
    );
  },
  isEqual,
);
