import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, Page} from '../generic';
import {BlueStack, Stack} from '../navigation/Stack';

const Empty = (): ReactElement => {
  const {t} = useTranslation();
  return (
    <Page>
      <EmptyState icon="cylinder" text={t('common.tabs.gear')} />
    </Page>
  );
};

export const gearScreens = (_t: TFunction): ReactElement | null => null;

export const GearStack = (): ReactElement => {
  const {t} = useTranslation();
  return (
    <BlueStack>
      <Stack.Screen
        name="GearList"
        component={Empty}
        options={{title: t('common.tabs.gear')}}
      />
    </BlueStack>
  );
};
