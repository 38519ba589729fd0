import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, Page} from '../generic';
import {BlueStack, Stack} from '../navigation/Stack';

const Empty = (): ReactElement => {
  const {t} = useTranslation();
  return (
    <Page>
      <EmptyState icon="computer" text={t('common.tabs.devices')} />
    </Page>
  );
};

export const devicesScreens = (_t: TFunction): ReactElement | null => null;

export const DevicesStack = (): ReactElement => {
  const {t} = useTranslation();
  return (
    <BlueStack>
      <Stack.Screen
        name="Devices"
        component={Empty}
        options={{title: t('common.tabs.devices')}}
      />
    </BlueStack>
  );
};
