import {useMemo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {longestNoStopMin, type Display} from '../../diving';
import type {SettingValues} from '../../models';
import {createFormat, percentText, useFormat} from '../format';
import {AppText, Note, Panel, useAnnouncement, useLargeText} from '../generic';

const clockText = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;

type Props = {display: Display; tSec: number; values: SettingValues};

/** What the virtual computer shows, in the units that it is set to. */
export const ComputerScreen = ({
  display,
  tSec,
  values,
}: Props): ReactElement => {
  const {t, language} = useFormat();
  const units = values.units === 'imperial' ? 'imperial' : 'metric';
  const format = useMemo(
    () => createFormat(t, language, units),
    [t, language, units],
  );
  const {
    depthM,
    gas,
    ppo2,
    cnsPct,
    noStopMin,
    ceilingM,
    safetyStopSec,
    alarms,
  } = display;
  const alarmText = alarms
    .map(alarm => t(`simulator.alarms.${alarm}`))
    .join(' · ');
  useAnnouncement(alarmText);
  const single = useLargeText();
  const noStop =
    noStopMin === null
      ? t('simulator.display.gauge')
      : `${noStopMin < longestNoStopMin ? '' : '≥\u00a0'}${format.amount(noStopMin, 'min')}`;
  const readouts = [
    {name: 'depth', text: format.depth(depthM)},
    {name: 'time', text: clockText(tSec)},
    ceilingM === null
      ? ({name: 'noStop', text: noStop} as const)
      : ({name: 'ceiling', text: format.minDepth(ceilingM)} as const),
    {name: 'gas', text: format.mix(gas)},
    {
      name: 'ppo2',
      text: `${format.number(ppo2, 2, 2)}\u00a0${format.unit('bar')}`,
    },
    {name: 'cns', text: percentText(format, cnsPct)},
  ] as const;
  return (
    <Panel>
      <View style={styles.readouts}>
        {readouts.map(({name, text}, place) => (
          <View
            key={name}
            accessible
            testID={name}
            style={single ? styles.whole : styles.readout}>
            <AppText kind="label">{t(`simulator.display.${name}`)}</AppText>
            <AppText
              colour={name === 'ceiling' ? 'caution' : 'text'}
              style={[styles.figure, place < 2 && styles.large]}>
              {text}
            </AppText>
          </View>
        ))}
      </View>
      {safetyStopSec > 0 && (
        <Note
          tone="info"
          text={t('simulator.display.safetyStop', {
            time: clockText(safetyStopSec),
          })}
        />
      )}
      <View aria-live="polite">
        {alarms.length > 0 ? (
          <Note tone="danger" text={alarmText} />
        ) : (
          <Note tone="success" text={t('simulator.display.noAlarms')} />
        )}
      </View>
    </Panel>
  );
};

const styles = StyleSheet.create({
  readouts: {flexDirection: 'row', flexWrap: 'wrap', rowGap: 6},
  readout: {width: '50%', paddingRight: 4},
  whole: {width: '100%'},
  figure: {fontSize: 18, fontWeight: '700', fontVariant: ['tabular-nums']},
  large: {fontSize: 32},
});
