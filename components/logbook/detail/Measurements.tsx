import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Dive} from '../../../models';
import {
  reportDive,
  selectDivesNewestFirst,
  selectRecordsComplete,
  useAppSelector,
  useLoad,
} from '../../../store';
import {minutesText, shown, totalTimeText, useFormat} from '../../format';
import {
  AppText,
  Banner,
  FailureBanner,
  Figures,
  Loading,
  type Figure,
} from '../../generic';
import {DepthChart} from './DepthChart';
import {Metrics} from './Metrics';

/** The chart and every figure of a dive. */
export const Measurements = ({dive}: {dive: Dive}): ReactElement => {
  const format = useFormat();
  const {t} = format;
  const logbook = useAppSelector(
    state => selectRecordsComplete(state) && selectDivesNewestFirst(state),
  );
  const loaded = useLoad(reportDive, dive.id, logbook);
  const report = loaded?.ok ? loaded.value : null;
  const figures: Figure[] = [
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
  if (report?.surfaceIntervalSec != null) {
    figures.push({
      label: t('logbook.detail.surfaceInterval'),
      value: totalTimeText(t, format, report.surfaceIntervalSec),
    });
  }
  const recorded = dive.sampleCount > 0;
  return (
    <>
      {report?.twin && (
        <Banner
          tone="info"
          text={t('logbook.detail.sameDive', {
            start: format.dateTime(report.twin.startAt),
          })}
        />
      )}
      {!loaded && recorded && (
        <View style={styles.chartRoom}>
          <Loading />
        </View>
      )}
      {loaded?.ok === false && <FailureBanner failure={loaded.failure} />}
      {report && recorded && (
        <DepthChart samples={report.samples} gases={dive.gases} />
      )}
      <Figures figures={figures} />
      {report && recorded && <Metrics report={report} />}
      {!recorded && (
        <AppText kind="small">{t('logbook.detail.noSamples')}</AppText>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  chartRoom: {height: 250, justifyContent: 'center'},
});
