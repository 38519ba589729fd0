import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, Page} from '../generic';
import {BlueStack, Stack} from '../navigation/Stack';

const Empty = (): ReactElement => {
  const {t} = useTranslation();
  return (
    <Page>
      <EmptyState icon="logbook" text={t('common.tabs.logbook')} />
    </Page>
  );
};

export const logbookScreens = (_t: TFunction): ReactElement | null => null;

export const LogbookStack = (): ReactElement => {
  const {t} = useTranslation();
  return (
    <BlueStack>
      <Stack.Screen
        name="Logbook"
        component={Empty}
        options={{title: t('common.tabs.logbook')}}
      />
    </BlueStack>
  );
};
