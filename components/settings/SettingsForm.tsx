import isEqual from 'fast-deep-equal';
import {Fragment, memo, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  gfPresets,
  isBlock,
  isCriticalKey,
  isSettingKey,
  pickValues,
  settingGroups,
  settingKeys,
  settingsCatalogue,
  type SettingGroup,
} from '../../diving';
import type {Finding, SettingValues} from '../../models';
import {layout} from '../../stylesheets';
import {settingName, settingText, useFormat} from '../format';
import {FieldMessage, useCodecs} from '../forms';
import {Findings, settingOf} from '../gases';
import {
  AppText,
  Choice,
  Icon,
  IconButton,
  Note,
  Touchable,
  useStableCallback,
} from '../generic';
import {
  draftsOfSettings,
  type SettingDraft,
  type SettingDrafts,
} from './settingDraft';
import {SettingField} from './SettingField';

type Props = {
  /** Each gets a field, in its group. */
  keys: string[];
  drafts: SettingDrafts;
  /** What the computer holds, where edits of it may be pending. */
  current?: SettingValues;
  findings: Finding[];
  onChange: (drafts: SettingDrafts) => void;
  /** Takes a setting out of a profile. */
  onRemove?: (key: string) => void;
  /** Numbers that stay out of the profile while their field is empty. */
  optionalKeys?: string[];
};

type Group = SettingGroup | 'other';

const groupOf = (key: string): Group =>
  isSettingKey(key) ? settingsCatalogue[key].group : 'other';

const Heading = memo(
  ({group, withSetpoint}: {group: Group; withSetpoint: boolean}) => {
    const {t} = useFormat();
    const [open, setOpen] = useState(false);
    const title = (
      <AppText kind="strong" style={layout.shrink}>
        {t(`settings.groups.${group}`)}
      </AppText>
    );
    if (group !== 'gradientFactors' && group !== 'ppo2Limits') {
      return title;
    }
    const terms =
      group === 'gradientFactors'
        ? (['gf'] as const)
        : withSetpoint
          ? (['ppo2', 'setpoint'] as const)
          : (['ppo2'] as const);
    return (
      <View>
        <Touchable
          aria-expanded={open}
          onPress={() => setOpen(!open)}
          style={layout.row}>
          {title}
          <Icon name="info" size={18} />
        </Touchable>
        {open &&
          terms.map(term => (
            <Note key={term} tone="info" text={t(`terms.${term}`)} />
          ))}
      </View>
    );
  },
);

const GfPresets = memo(
  ({
    gfLow,
    gfHigh,
    onChange,
  }: Record<'gfLow' | 'gfHigh', unknown> & Pick<Props, 'onChange'>) => {
    const {t} = useFormat();
    const codecs = useCodecs();
    return (
      <Choice
        bare
        label={t('settings.gfPresets')}
        options={gfPresets.map(value => ({
          value,
          label: `${value.gfLow}/${value.gfHigh}`,
        }))}
        value={gfPresets.find(
          preset => preset.gfLow === gfLow && preset.gfHigh === gfHigh,
        )}
        onChange={preset =>
          preset && onChange(draftsOfSettings(codecs, preset))
        }
      />
    );
  },
);

const isTypedNumber = (key: string): boolean =>
  isSettingKey(key) &&
  settingsCatalogue[key].type === 'number' &&
  isCriticalKey(key);

const SettingsGroup = memo(
  ({
    group,
    keys,
    drafts,
    current,
    findings,
    onChange,
    onRemove,
    optionalKeys,
  }: Props & {group: Group}) => {
    const format = useFormat();
    const {t} = format;
    const onField = useStableCallback((key: string, draft: SettingDraft) =>
      onChange({[key]: draft}),
    );
    const field = (key: string): ReactElement => (
      <SettingField
        name={key}
        draft={drafts[key]}
        current={current?.[key]}
        invalid={findings.some(
          finding => isBlock(finding) && settingOf(finding) === key,
        )}
        onChange={onField}
        onEmptied={optionalKeys?.includes(key) ? onRemove : undefined}
      />
    );
    const notes = (key: string): ReactElement => {
      const {value, error} = drafts[key] ?? {};
      const pending = current && value !== undefined && value !== current[key];
      return (
        <Fragment key={key}>
          {error ? (
            <FieldMessage label={settingName(t, key)} error={error} />
          ) : null}
          {pending && (
            <Note
              tone="caution"
              text={t('settings.pendingOver', {
                name: settingName(t, key),
                value: settingText(t, format, key, current[key]),
              })}
            />
          )}
        </Fragment>
      );
    };
    const inRow = keys.filter(isTypedNumber);
    return (
      <View style={styles.group}>
        {group !== 'gases' && (
          <Heading group={group} withSetpoint={keys.includes('setpointHigh')} />
        )}
        {inRow.length > 0 && (
          <View style={layout.columns}>
            {inRow.map(key => (
              <View key={key} style={layout.column}>
                {field(key)}
              </View>
            ))}
          </View>
        )}
        {inRow.map(notes)}
        {keys.some(key => key === 'setpointUpM' || key === 'setpointDownM') && (
          <AppText kind="small">{t('settings.switchHint')}</AppText>
        )}
        {keys.includes('gfLow') && keys.includes('gfHigh') && (
          <GfPresets
            gfLow={drafts.gfLow?.value}
            gfHigh={drafts.gfHigh?.value}
            onChange={onChange}
          />
        )}
        {keys
          .filter(key => !isTypedNumber(key))
          .map(key => (
            <Fragment key={key}>
              <View style={layout.bottomRow}>
                <View style={layout.fill}>{field(key)}</View>
                {onRemove && (
                  <IconButton
                    icon="close"
                    label={t('settings.leaveOut', {name: settingName(t, key)})}
                    onPress={() => onRemove(key)}
                  />
                )}
              </View>
              {notes(key)}
            </Fragment>
          ))}
        <Findings findings={findings} />
      </View>
    );
  },
  isEqual,
);

/** Settings in their groups, each finding beside the setting that it is about. */
export const SettingsForm = ({
  keys,
  drafts,
  current,
  findings,
  ...props
}: Props): ReactElement => (
  <>
    {[...settingGroups, 'other' as const].map(group => {
      const own = [...new Set([...settingKeys, ...keys])].filter(
        key => keys.includes(key) && groupOf(key) === group,
      );
      return (
        own.length > 0 && (
          <SettingsGroup
            key={group}
            {...props}
            group={group}
            keys={own}
            drafts={Object.fromEntries(
              Object.entries(drafts).filter(([key]) => own.includes(key)),
            )}
            current={current && pickValues(current, key => own.includes(key))}
            findings={findings.filter(finding =>
              own.includes(settingOf(finding) ?? ''),
            )}
          />
        )
      );
    })}
  </>
);

const styles = StyleSheet.create({group: {gap: 8}});
