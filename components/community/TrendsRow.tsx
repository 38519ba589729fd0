import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {useTrendsQuery} from '../../store';
import {layout} from '../../stylesheets';
import {useFormat} from '../format';
import {AppText, Button} from '../generic';
import {useAppNavigation} from '../navigation/routes';
import {useRefetchOnReturn} from '../remote';

/** The spots with the most public dives in the last 30 days. */
export const TrendsRow = (): ReactElement | null => {
  const {t} = useFormat();
  const navigation = useAppNavigation();
  const {data: trends} = useRefetchOnReturn(useTrendsQuery());
  return trends?.length ? (
    <View style={layout.tight}>
      <AppText kind="label">{t('community.trends')}</AppText>
      <ScrollView horizontal contentContainerStyle={layout.row}>
        {trends.map(({id, name, diveCount}) => (
          <Button
            key={id}
            icon="pin"
            label={`${name} · ${t('community.diveCount', {count: diveCount})}`}
            onPress={() => navigation.push('Spot', {spotId: id})}
          />
        ))}
      </ScrollView>
    </View>
  ) : null;
};
