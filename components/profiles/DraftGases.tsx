import isEqual from 'fast-deep-equal';
import {memo, type ComponentProps, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {depthGaps, gasReport} from '../../diving';
import {
  maxGases,
  mixFault,
  type Finding,
  type ProfileContent,
} from '../../models';
import {useFormat} from '../format';
import {BandChart} from '../gases/BandChart';
import {Findings} from '../gases/Findings';
import {GasFields} from '../gases/GasFields';
import {AppText, Button, Panel, Section} from '../generic';
import {isShownBesideSetting} from '../settings/SettingsForm';
import {GasHeading} from './GasHeading';
import type {DraftActions} from './useDraft';

type Props = {
  content: ProfileContent;
  gasKeys: number[];
  findings: Finding[];
  actions: DraftActions;
};

const AddGas = memo(({full, onPress}: {full: boolean; onPress: () => void}) => {
  const {t} = useTranslation();
  return full ? (
    <AppText kind="small">{t('profiles.full', {limit: maxGases})}</AppText>
  ) : (
    <Button icon="plus" label={t('profiles.addGas')} onPress={onPress} />
  );
});

type BoxProps = Omit<ComponentProps<typeof GasFields>, 'onChange'> & {
  last: boolean;
  actions: DraftActions;
};

const GasBox = memo(({last, actions, ...fields}: BoxProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {index, gas} = fields;
  return (
    <Panel role="group" aria-label={t('gas.number', {number: index + 1})}>
      <GasHeading
        index={index}
        last={last}
        name={mixFault(gas) ? '–' : format.mix(gas)}
        actions={actions}
      />
      <GasFields {...fields} onChange={actions.setGas} />
    </Panel>
  );
}, isEqual);

/** The chart, the warnings about the whole set, and a box for each gas. */
export const DraftGases = ({
  content,
  gasKeys,
  findings,
  actions,
}: Props): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const {gases, values} = content;
  const depthUnusable = findings.some(
    finding =>
      finding.code === 'settingRange' && finding.key === 'plannedDepthM',
  );
  const plannedDepthM = depthUnusable ? null : content.plannedDepthM;
  const rows = gases.map(gas => ({
    gas,
    ...gasReport(gas, {gases, values, plannedDepthM}),
  }));
  return (
    <Section title={t('profiles.gases')}>
      {gases.length === 0 && (
        <AppText colour="muted">{t('profiles.noGases')}</AppText>
      )}
      {gases.length > 0 && plannedDepthM !== null && (
        <>
          <BandChart
            columns={rows.map(({gas, band}) => ({mix: gas, band}))}
            gaps={
              rows.every(row => row.band)
                ? depthGaps(gases, values, plannedDepthM)
                : []
            }
            plannedDepthM={plannedDepthM}
          />
          <AppText kind="small">
            {t('profiles.chart.legend', {depth: format.depth(plannedDepthM)})}
          </AppText>
        </>
      )}
      <Findings
        findings={findings.filter(
          finding =>
            finding.gas === undefined && !isShownBesideSetting(finding),
        )}
      />
      {rows.map((row, index) => (
        <GasBox
          key={`${gasKeys[index]} ${format.units}`}
          {...row}
          index={index}
          last={index === gases.length - 1}
          findings={findings.filter(finding => finding.gas === index)}
          need={
            plannedDepthM === null || row.gas.role === 'deco'
              ? null
              : {values, plannedDepthM}
          }
          actions={actions}
        />
      ))}
      <AddGas full={gases.length >= maxGases} onPress={actions.addGas} />
    </Section>
  );
};
