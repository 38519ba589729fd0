import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {selectLanguage, useAppSelector} from '../../store';
import {useFormat} from '../format';
import {AppText, LinkRow, Page, Section} from '../generic';
import type {ScreenProps} from '../navigation/routes';
import {OwnPage} from '../people/OwnPage';
import {AccountActions} from './AccountActions';
import {languageNames, LanguageSheet} from './LanguageSheet';
import {PublisherLinks} from './PublisherLinks';
import {SignInSection} from './SignInSection';
import {SyncStatus} from './SyncStatus';
import {UnitsChoice} from './UnitsChoice';

export const AccountScreen = ({
  navigation,
}: ScreenProps<'Account'>): ReactElement => {
  const {t} = useFormat();
  const language = useAppSelector(selectLanguage);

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
            <AppText kind="small">
              {language ? languageNames[language] : t('account.systemLanguage')}
            </AppText>
          </LinkRow>
          <LinkRow
            title={t('people.block.list')}
            onPress={() => navigation.navigate('BlockedPeople')}
          />
        </View>
        <UnitsChoice />
      </Section>
      <SyncStatus />
      <SignInSection />
      <PublisherLinks />
      <AccountActions />
      {choosingLanguage && (
        <LanguageSheet onClose={() => setChoosingLanguage(false)} />
      )}
    </Page>
  );
};
