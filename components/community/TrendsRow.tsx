import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useTrendsQuery} from '../../store';
import {layout, radius, themed} from '../../stylesheets';
import {AppText, Pill, Touchable} from '../generic';
import {useAppNavigation} from '../navigation/routes';
import {useRefetchOnReturn} from '../remote';

/** The spots with the most public dives in the last 30 days. */
export const TrendsRow = (): ReactElement | null => {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const {data: trends} = useRefetchOnReturn(useTrendsQuery());
  return trends?.length ? (
    <View style={layout.tight}>
      <AppText kind="label">{t('community.trends')}</AppText>
      <ScrollView horizontal contentContainerStyle={styles.row}>
        {trends.map(({id, name, diveCount}) => (
          <Touchable
            key={id}
            style={styles.trend}
            onPress={() => navigation.push('Spot', {spotId: id})}>
            <AppText kind="strong" numberOfLines={1}>
              {name}
            </AppText>
            <Pill text={t('community.diveCount', {count: diveCount})} />
          </Touchable>
        ))}
      </ScrollView>
    </View>
  ) : null;
};

const useStyles = themed(palette => ({
  row: {gap: 8},
  trend: {
    gap: 4,
    maxWidth: 220,
    padding: 10,
    borderRadius: radius.button,
    backgroundColor: palette.panel,
  },
}));
