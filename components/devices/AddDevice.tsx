import type {ReactElement} from 'react';
import {Page} from '../generic';
import type {ScreenProps} from '../navigation';
import {NearbyComputers} from '../push/NearbyComputers';

export const AddDevice = ({
  navigation,
}: ScreenProps<'AddDevice'>): ReactElement => (
  <Page>
    <NearbyComputers onPaired={() => navigation.goBack()} />
  </Page>
);
