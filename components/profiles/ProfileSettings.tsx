import isEqual from 'fast-deep-equal';
import {memo, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {settingKeys} from '../../diving';
import type {Finding} from '../../models';
import {useAppStore} from '../../store';
import {settingName, useFormat} from '../format';
import {FieldMessage, ParsedField, useCodecs} from '../forms';
import {useGasCodecs} from '../gases';
import {AppText, Button, CheckRow, Panel, Sheet} from '../generic';
import {draftsOfSettings, SettingsForm, type SettingDrafts} from '../settings';
import {selectStartingValue} from './startingValue';
import type {ProfileDraft} from './useProfileDraft';

const limitSettings = [
  'gfLow',
  'gfHigh',
  'ppo2Max',
  'ppo2MaxDeco',
  'setpointLow',
  'setpointHigh',
  'setpointUpM',
  'setpointDownM',
];

/** The ids of the fields under Limits. */
export const limitKeys = [...limitSettings, 'altitudeM'];

type Props = {
  settings: SettingDrafts;
  findings: Finding[];
  actions: ProfileDraft['actions'];
  hasGases: boolean;
};

type LimitsProps = Props & {
  altitude: ProfileDraft['altitude'];
  needsDeco: boolean;
  hasDiluent: boolean;
};

/** The gradient factors, ppO2 limits, setpoints and altitude. An empty setting leaves the computer's own. */
export const LimitsPanel = memo(
  ({
    settings,
    findings,
    actions,
    hasGases,
    altitude,
    needsDeco,
    hasDiluent,
  }: LimitsProps): ReactElement => {
    const {t} = useFormat();
    const codecs = useGasCodecs();
    // A field that was emptied stays while the panel is open.
    const [opened] = useState(settings);
    const keys = limitSettings.filter(
      key =>
        key in settings ||
        key in opened ||
        (key.startsWith('setpoint')
          ? hasDiluent
          : key !== 'ppo2MaxDeco' || needsDeco || !hasGases),
    );
    const required = [hasGases && 'ppo2Max', needsDeco && 'ppo2MaxDeco'];
    return (
      <Panel style={styles.limits}>
        <SettingsForm
          keys={keys}
          drafts={settings}
          findings={findings}
          optionalKeys={keys.filter(key => !required.includes(key))}
          onChange={actions.setSettings}
          onRemove={actions.removeSetting}
        />
        <Hint text={t('profiles.limitsHint')} />
        {hasGases && (
          <ParsedField
            id="altitudeM"
            label={t('profiles.altitude')}
            hint={t('profiles.altitudeHint')}
            placeholder="0"
            codec={codecs.altitude}
            value={altitude}
            onChange={actions.setAltitude}
            style={styles.altitude}
          />
        )}
        {hasGases && (
          <FieldMessage label={t('profiles.altitude')} error={altitude.error} />
        )}
      </Panel>
    );
  },
  isEqual,
);

const Hint = ({text}: {text: string}) => <AppText kind="small">{text}</AppText>;

/** The other settings that the diver chose to include, and the sheet to choose them. */
export const OtherSettingsPanel = memo(
  ({
    settings,
    findings,
    actions,
    hasGases,
    deviceId,
  }: Props & {deviceId?: string}): ReactElement => {
    const store = useAppStore();
    const {t} = useFormat();
    const codecs = useCodecs();
    const [choosing, setChoosing] = useState(false);
    const close = (): void => setChoosing(false);
    const offered = settingKeys.filter(
      key => !limitKeys.includes(key) && !(hasGases && key === 'diveMode'),
    );

    return (
      <Panel>
        <Hint text={t('profiles.settingsHint')} />
        <SettingsForm
          keys={Object.keys(settings).filter(key => !limitKeys.includes(key))}
          drafts={settings}
          findings={findings}
          onChange={actions.setSettings}
          onRemove={actions.removeSetting}
        />
        <Button
          icon="sliders"
          label={t('profiles.chooseSettings')}
          onPress={() => setChoosing(true)}
        />
        {choosing && (
          <Sheet
            title={t('profiles.chooseSettings')}
            onClose={close}
            footer={
              <Button kind="main" label={t('common.done')} onPress={close} />
            }>
            <View>
              {offered.map(key => (
                <CheckRow
                  key={key}
                  label={settingName(t, key)}
                  checked={key in settings}
                  onChange={checked =>
                    checked
                      ? actions.setSettings(
                          draftsOfSettings(codecs, {
                            [key]: selectStartingValue(
                              store.getState(),
                              key,
                              deviceId,
                            ),
                          }),
                        )
                      : actions.removeSetting(key)
                  }
                />
              ))}
            </View>
          </Sheet>
        )}
      </Panel>
    );
  },
  isEqual,
);

const styles = StyleSheet.create({
  limits: {paddingTop: 0, gap: 4},
  altitude: {marginTop: 8},
});
