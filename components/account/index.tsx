import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, Page} from '../generic';
import {BlueStack, Stack} from '../navigation/Stack';

const Empty = (): ReactElement => {
  const {t} = useTranslation();
  return (
    <Page>
      <EmptyState icon="person" text={t('common.tabs.account')} />
    </Page>
  );
};

export const accountScreens = (_t: TFunction): ReactElement | null => null;

export const AccountStack = (): ReactElement => {
  const {t} = useTranslation();
  return (
    <BlueStack>
      <Stack.Screen
        name="Account"
        component={Empty}
        options={{title: t('common.tabs.account')}}
      />
    </BlueStack>
  );
};
