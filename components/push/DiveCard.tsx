import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  computerWarnings,
  isRed,
  noEdits,
  profileVersion,
  settingsCatalogue,
} from '../../diving';
import type {ComputerContents, Device} from '../../models';
import {
  selectComputerState,
  selectComputerStatus,
  selectIsPushing,
  selectProfileOn,
  useAppSelector,
} from '../../store';
import {layout, themed} from '../../stylesheets';
import {deviceName, profileName, useFormat} from '../format';
import {Findings} from '../gases';
import {AppText, Banner, Button, Note, Panel} from '../generic';
import {CardHeading} from './CardHeading';
import {gasLines, settingLines, type CardLine} from './cardLines';
import {useStartPush} from './useStartPush';

/** Which profile a computer holds, and how far. */
export const HoldingNote = ({
  deviceId,
}: {
  deviceId: string;
}): ReactElement | null => {
  const {t} = useTranslation();
  const format = useFormat();
  const {holding, doubt} = useAppSelector(state =>
    selectComputerStatus(state, deviceId),
  );
  const pushed = useAppSelector(
    state => selectComputerState(state, deviceId).contents?.setup.profile,
  );
  const saved = useAppSelector(state => selectProfileOn(state, deviceId));
  if (!pushed || doubt || holding === 'none') {
    return null;
  }
  // An edited profile's name may already speak of gases that are not on the computer.
  const name =
    saved && profileVersion(saved) === pushed.version
      ? profileName(t, format, saved)
      : pushed.name;
  const text = t(`devices.holding.${holding}`, {name});
  return holding === 'edited' ? (
    <Note tone="caution" text={text} />
  ) : (
    <AppText kind="small">{text}</AppText>
  );
};

const Differs = (): ReactElement => {
  const {t} = useTranslation();
  return (
    <AppText
      kind="strong"
      colour="caution"
      role="img"
      aria-label={t('card.differs')}>
      ≠
    </AppText>
  );
};

type Props = {
  device: Device;
  /** The computers whose cards stand beside it. */
  beside?: ComputerContents[];
};

/** What a computer was read to hold. */
export const DiveCard = ({device, beside = []}: Props): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const start = useStartPush();
  const {contents} = useAppSelector(state =>
    selectComputerState(state, device.id),
  );
  const pushing = useAppSelector(selectIsPushing);
  const name = deviceName(t, device);
  // During a write the last reading may no longer be what the computer holds.
  const known = contents?.unconfirmed ? null : contents;
  const values = known?.reading.values ?? {};

  const linesOf = (each: ComputerContents) => ({
    gases: gasLines(t, format, each),
    settings: settingLines(t, format, each),
  });
  const own = known && linesOf(known);
  const others = beside.map(linesOf);
  // A display that has no gases or no such setting does not differ in it.
  const differs = (line: CardLine, kind: 'gases' | 'settings'): boolean =>
    others.some(({[kind]: lines}) => {
      const same = lines.find(({id}) => id === line.id);
      return same
        ? same.text !== line.text || same.limit !== line.limit
        : kind === 'gases' && lines.length > 0;
    });
  const reds = known
    ? computerWarnings(values, known.setup).filter(
        finding => isRed(finding) && finding.code !== 'gaugeMode',
      )
    : [];

  return (
    <Panel
      role="group"
      aria-label={t('card.title', {name})}
      style={styles.card}>
      <CardHeading deviceId={device.id} name={name} />
      {values.diveMode === 'gauge' && (
        <Banner
          tone="danger"
          title={t('card.gauge.title')}
          text={t('card.gauge.text')}
        />
      )}
      {own?.gases.map(line => (
        <View key={line.id} accessible style={styles.gas}>
          <View style={styles.gasLine}>
            <AppText
              kind={others.length > 0 ? 'strong' : 'section'}
              role={undefined}
              style={layout.shrink}>
              {line.text}
            </AppText>
            <View style={layout.row}>
              <AppText kind="strong" colour="accent" style={layout.shrink}>
                {line.limit}
              </AppText>
              {differs(line, 'gases') && <Differs />}
            </View>
          </View>
          {line.analysis &&
            (line.analysis.old ? (
              <Note tone="caution" text={line.analysis.text} />
            ) : (
              <AppText kind="small">{line.analysis.text}</AppText>
            ))}
        </View>
      ))}
      {others.length === 0 ? (
        own && (
          <AppText>
            {own.settings
              .filter(
                ({id}) =>
                  id !== 'water' ||
                  values.waterType !== settingsCatalogue.waterType.initial,
              )
              .map(({text}) => text)
              .join('\u00a0· ')}
          </AppText>
        )
      ) : (
        <View>
          {own?.settings.map(line => (
            <View key={line.id} accessible style={styles.setting}>
              <AppText style={layout.shrink}>{line.text}</AppText>
              {differs(line, 'settings') && <Differs />}
            </View>
          ))}
        </View>
      )}
      <HoldingNote deviceId={device.id} />
      <Findings findings={reds} withHelium={own?.gases.length !== 1} />
      {values.units !== undefined && values.units !== format.units && (
        <Button
          label={t(`card.setUnits.${format.units}`)}
          disabled={pushing}
          onPress={() =>
            start({
              kind: 'settings',
              edits: {...noEdits, values: {units: format.units}},
              deviceIds: [device.id],
            })
          }
        />
      )}
    </Panel>
  );
};

const useStyles = themed(palette => ({
  card: {gap: 8, flexGrow: 1},
  gas: {
    paddingBottom: 6,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: palette.outline,
  },
  gasLine: {...layout.wrap, rowGap: 0, justifyContent: 'space-between'},
  setting: {...layout.row, justifyContent: 'space-between'},
}));
