import isEqual from 'fast-deep-equal';
import {memo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  pickValues,
  settingGroups,
  settingKeys,
  settingsCatalogue,
} from '../../diving';
import type {Finding, SettingValues} from '../../models';
import {settingName, settingText, useFormat} from '../format';
import {
  AppText,
  Button,
  CheckRow,
  LabelledRow,
  Section,
  Sheet,
} from '../generic';
import {SettingsForm} from '../settings/SettingsForm';
import type {DraftActions} from './useDraft';

type Props = {
  values: SettingValues;
  hasGases: boolean;
  findings: Finding[];
  actions: DraftActions;
};

const impliedByGases = ['diveMode', 'ppo2Max'];

/** The settings that the diver chose to include, and the sheet to choose them. */
export const DraftSettings = memo(
  ({values, hasGases, findings, actions}: Props): ReactElement => {
    const {t} = useTranslation();
    const format = useFormat();
    const [choosing, setChoosing] = useState(false);
    const fixed = hasGases ? impliedByGases : [];
    const close = (): void => setChoosing(false);
    return (
      <Section title={t('profiles.settings')}>
        <AppText kind="small">{t('profiles.settingsHint')}</AppText>
        {hasGases && (
          <LabelledRow
            label={t('profiles.modeFromGases')}
            value={settingText(t, format, 'diveMode', values.diveMode)}
          />
        )}
        <SettingsForm
          values={pickValues(values, key => !hasGases || key !== 'diveMode')}
          findings={findings}
          fixed={fixed}
          onChange={actions.setSetting}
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
            {settingGroups.map(group => (
              <View key={group}>
                <AppText kind="strong" colour="accent">
                  {t(`settings.groups.${group}`)}
                </AppText>
                {settingKeys
                  .filter(
                    key =>
                      settingsCatalogue[key].group === group &&
                      !fixed.includes(key),
                  )
                  .map(key => (
                    <CheckRow
                      key={key}
                      label={settingName(t, key)}
                      checked={key in values}
                      onChange={checked =>
                        checked
                          ? actions.setSetting(
                              key,
                              settingsCatalogue[key].initial,
                            )
                          : actions.removeSetting(key)
                      }
                    />
                  ))}
              </View>
            ))}
          </Sheet>
        )}
      </Section>
    );
  },
  isEqual,
);
