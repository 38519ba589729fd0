import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, Page} from '../generic';
import {BlueStack, Stack} from '../navigation/Stack';

const Empty = (): ReactElement => {
  const {t} = useTranslation();
  return (
    <Page>
      <EmptyState icon="community" text={t('common.tabs.community')} />
    </Page>
  );
};

export const communityScreens = (_t: TFunction): ReactElement | null => null;

export const CommunityStack = (): ReactElement => {
  const {t} = useTranslation();
  return (
    <BlueStack>
      <Stack.Screen
        name="Feed"
        component={Empty}
        options={{title: t('common.tabs.community')}}
      />
    </BlueStack>
  );
};
