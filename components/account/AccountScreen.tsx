import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {unitSystems} from '../../models';
import {
  editAccount,
  selectLanguage,
  selectUnits,
  useAppSelector,
  useCommand,
} from '../../store';
import {Choice, FailureBanner, LinkRow, Page, Section, Words} from '../generic';
import type {ScreenProps} from '../navigation/routes';
import {OwnPage} from '../people/OwnPage';
import {languageNames, LanguageSheet} from './LanguageSheet';
import {SyncStatus} from './SyncStatus';
import {WaysOut} from './WaysOut';

export const AccountScreen = ({
  navigation,
}: ScreenProps<'Account'>): ReactElement => {
  const {t} = useTranslation();
  const language = useAppSelector(selectLanguage);
  const {run, failure} = useCommand(editAccount);
  const [choosingLanguage, setChoosingLanguage] = useState(false);
  return (
    <Page>
      <OwnPage />
      <Section title={t('account.settings')}>
        <View>
          <LinkRow
            title={t('account.edit')}
            onPress={() => navigation.navigate('AccountEditor')}
          />
          <LinkRow
            title={t('account.language')}
            onPress={() => setChoosingLanguage(true)}>
            <Words kind="small">
              {language ? languageNames[language] : t('account.systemLanguage')}
            </Words>
          </LinkRow>
        </View>
        <Choice
          label={t('account.units')}
          options={unitSystems.map(value => ({
            value,
            label: t(`account.${value}`),
          }))}
          value={useAppSelector(selectUnits)}
          onChange={units => run({units})}
        />
        <FailureBanner failure={failure} />
      </Section>
      <SyncStatus />
      <WaysOut />
      {choosingLanguage && (
        <LanguageSheet onClose={() => setChoosingLanguage(false)} />
      )}
    </Page>
  );
};
