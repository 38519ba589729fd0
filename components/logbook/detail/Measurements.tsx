import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Dive} from '../../../models';
import {minutesText, shown, useFormat} from '../../format';
import {Banner, FailureBanner, Figures, Loading} from '../../generic';
import {DepthChart} from './DepthChart';
import {Metrics} from './Metrics';
import {useDiveReport} from './useDiveReport';

/** The chart and every figure of a dive. */
export const Measurements = ({dive}: {dive: Dive}): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const {report, overlapping} = useDiveReport(dive);
  const figures = [
    {label: t('logbook.fields.maxDepth'), value: format.depth(dive.maxDepthM)},
    {
      label: t('logbook.fields.duration'),
      value: minutesText(format, dive.durationSec),
    },
    {
      label: t('logbook.fields.temperature'),
      value: shown(dive.minTempC, format.temperature),
    },
    {
      label: t('logbook.fields.visibility'),
      value: shown(dive.visibilityM, format.depth),
    },
  ];
  return (
    <>
      {overlapping[0] && (
        <Banner
          tone="info"
          text={t('logbook.detail.overlaps', {
            start: format.dateTime(overlapping[0].startAt),
          })}
        />
      )}
      {!report && dive.sampleCount > 0 && (
        <View style={styles.chartRoom}>
          <Loading />
        </View>
      )}
      {report?.ok === false && <FailureBanner failure={report.failure} />}
      {report?.ok && report.value.samples.length > 0 && (
        <DepthChart samples={report.value.samples} gases={dive.gases} />
      )}
      <Figures figures={figures} />
      {report?.ok && <Metrics report={report.value} />}
    </>
  );
};

const styles = StyleSheet.create({
  chartRoom: {height: 250, justifyContent: 'center'},
});
