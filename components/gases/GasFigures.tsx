import isEqual from 'fast-deep-equal';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {GasReport} from '../../diving';
import {useFormat} from '../format';
import {AppText} from '../generic';

const Figure = memo(({label, value}: {label: string; value: string | null}) => (
  <View accessible style={styles.figure}>
    <AppText kind="label">{label}</AppText>
    <AppText kind="strong">{value ?? '–'}</AppText>
  </View>
));

export const GasFigures = memo(({band, load}: GasReport): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <View style={styles.figures}>
      <Figure
        label={
          band && band.modM === band.fullModM
            ? t('gas.figures.modAt', {limit: format.bar(band.ppo2Limit)})
            : t('gas.figures.mod')
        }
        value={band && format.maxDepth(band.modM)}
      />
      <Figure
        label={t('gas.figures.minDepth')}
        value={band && format.minDepth(band.minDepthM)}
      />
      {load && (
        <>
          <Figure
            label={t('gas.figures.ppo2At', {depth: format.depth(load.depthM)})}
            value={format.bar(load.ppo2)}
          />
          <Figure
            label={t('gas.figures.end')}
            value={format.depth(load.endM)}
          />
          <Figure
            label={t('gas.figures.density')}
            value={t('gas.gramsPerLitre', {
              density: format.number(load.density, 1, 1),
            })}
          />
        </>
      )}
    </View>
  );
}, isEqual);

const styles = StyleSheet.create({
  figures: {flexDirection: 'row', flexWrap: 'wrap', rowGap: 8},
  figure: {minWidth: '33%', maxWidth: '100%', paddingRight: 12},
});
