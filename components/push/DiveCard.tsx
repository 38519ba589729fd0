import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  deepestPlanM,
  diveCardFacts,
  profileVersion,
  type CardGas,
  type Computer,
} from '../../diving';
import type {SettingValues, Setup} from '../../models';
import {selectProfile, useAppSelector} from '../../store';
import {layout} from '../../stylesheets';
import {deviceNames, profileName, useFormat} from '../format';
import {findingWords} from '../gases';
import {axisEndM, DepthAxis, DepthBand} from '../gases/DepthBands';
import {AppText, Banner, Note, Panel} from '../generic';
import {CardActions} from './CardActions';
import {CardHeading} from './CardHeading';
import {
  analysisText,
  differenceLines,
  modText,
  roleText,
  settingsLine,
} from './cardLines';
import {useClockTicks} from './useAge';

type GasLineProps = {
  held: CardGas;
  alone: boolean;
  values: SettingValues;
  plannedDepthM: number | null;
  endM: number;
};

const GasLine = ({
  held,
  alone,
  values,
  ...axis
}: GasLineProps): ReactElement => {
  const format = useFormat();
  const {t} = format;
  const {gas, band, analysis, tooDeep} = held;
  const size = alone ? styles.large : styles.medium;
  return (
    <View accessible testID="card-gas" style={layout.tight}>
      <View style={styles.gasLine}>
        <AppText style={[layout.shrink, size]}>
          {format.mix(gas)}
          {(!alone || gas.role !== 'bottom') && (
            <AppText
              kind="small"
              style={styles.role}>{` ${roleText(t, gas)}`}</AppText>
          )}
        </AppText>
        <AppText
          colour={tooDeep ? 'danger' : 'accent'}
          style={[layout.shrink, size]}>
          {modText(t, format, held)}
        </AppText>
      </View>
      <DepthBand
        {...axis}
        fromM={band.minDepthM}
        toM={
          band.deep
            ? deepestPlanM(gas, band, values, format.units)
            : band.exactModM
        }
      />
      {analysis &&
        (analysis.old ? (
          <Note tone="caution" text={analysisText(t, format, analysis)} />
        ) : (
          <AppText kind="small">{analysisText(t, format, analysis)}</AppText>
        ))}
    </View>
  );
};

/** The profile that was pushed, and the depth at which the gases are checked. It makes no claim about the gases. */
const PlanLine = ({
  setup: {profile, plannedDepthM, altitudeM},
}: {
  setup: Setup;
}): ReactElement | null => {
  const format = useFormat();
  const {t} = format;
  const saved = useAppSelector(state => selectProfile(state, profile?.id));
  const edited = saved && profileVersion(saved) !== profile?.version;
  // An edited profile's name may already speak of other gases.
  const name =
    saved && !edited
      ? profileName(t, format, {
          ...saved,
          plannedDepthM: plannedDepthM ?? saved.plannedDepthM,
        })
      : profile?.name;
  const depth = plannedDepthM !== null && format.depth(plannedDepthM);
  const parts = [
    name,
    depth && !name?.includes(depth) && t('card.toDepth', {depth}),
    altitudeM && t('card.atAltitude', {altitude: format.depth(altitudeM)}),
  ].filter(Boolean);
  if (parts.length === 0) {
    return null;
  }
  const text = t('card.plan', {plan: parts.join(', ')});
  return edited ? (
    <Note tone="caution" text={`${text}. ${t('card.planEdited')}`} />
  ) : (
    <AppText kind="small">{text}</AppText>
  );
};

/** What these computers were read to hold. */
export const DiveCard = ({
  computers,
}: {
  computers: Computer[];
}): ReactElement => {
  const format = useFormat();
  const {t} = format;
  // An analysis grows old overnight.
  useClockTicks();
  const facts = diveCardFacts(computers);
  const {shown, gases, warnings} = facts;
  const plannedDepthM = shown?.contents.setup.plannedDepthM ?? null;
  const endM = axisEndM(
    format.units,
    plannedDepthM ?? Math.max(0, ...gases.map(({modM}) => modM)),
  );
  return (
    <Panel
      role="group"
      aria-label={t('card.title', {name: deviceNames(t, facts.devices)})}
      style={styles.card}>
      <CardHeading named {...facts} />
      {gases.length > 0 && <DepthAxis endM={endM} />}
      {gases.map(held => (
        <GasLine
          key={held.slot}
          held={held}
          alone={gases.length === 1}
          values={shown?.contents.reading.values ?? {}}
          plannedDepthM={plannedDepthM}
          endM={endM}
        />
      ))}
      {shown && (
        <AppText>{settingsLine(t, format, shown.contents, gases)}</AppText>
      )}
      {differenceLines(t, format, facts).map((line, place) => (
        <Note key={place} {...line} />
      ))}
      {shown && <PlanLine setup={shown.contents.setup} />}
      {warnings.map(({finding, devices}, place) => {
        const gauge = finding.code === 'gaugeMode';
        const text = gauge
          ? t('card.gauge.text')
          : findingWords(t, format, finding).fact;
        return (
          <Banner
            key={place}
            tone="danger"
            title={gauge ? t('card.gauge.title') : undefined}
            text={
              devices.length > 0
                ? t('common.labelled', {label: deviceNames(t, devices), text})
                : text
            }
          />
        );
      })}
      <CardActions computers={computers} />
    </Panel>
  );
};

const styles = StyleSheet.create({
  card: {gap: 8},
  gasLine: {...layout.wrap, rowGap: 0, justifyContent: 'space-between'},
  large: {fontSize: 25, fontWeight: '700'},
  medium: {fontSize: 18, fontWeight: '700'},
  role: {fontWeight: '400'},
});
