import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {defaultGfHigh} from '../../../diving';
import type {Dive} from '../../../models';
import {percentText, shown, useFormat} from '../../format';
import {AppText, Figures, Note, Section} from '../../generic';

export const Metrics = ({dive}: {dive: Dive}): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const {maxAscentMpm, decoSec, ppo2Min, ppo2Max, cnsPct, gfEnd} = dive.metrics;
  const percent = (value: number): string => percentText(format, value);
  const figures = [
    {
      label: t('logbook.detail.avgDepth'),
      value: shown(dive.avgDepthM, format.depth),
    },
    {
      label: t('logbook.detail.ascent'),
      value: shown(maxAscentMpm, rate =>
        t('logbook.detail.perMinute', {distance: format.depth(rate)}),
      ),
    },
    {
      label: t('logbook.detail.deco'),
      // Up, so that a short obligation never reads as none.
      value: shown(decoSec, seconds =>
        format.amount(Math.ceil(seconds / 60), 'min'),
      ),
    },
    {
      label: t('logbook.detail.ppo2'),
      value: shown(
        ppo2Max,
        most =>
          `${format.number(ppo2Min ?? most, 2, 2)} / ${format.number(most, 2, 2)}\u00a0${format.unit('bar')}`,
      ),
    },
    {label: t('logbook.detail.cns'), value: shown(cnsPct, percent)},
    {label: t('logbook.detail.gfEnd'), value: shown(gfEnd, percent)},
  ];
  return (
    <Section title={t('logbook.detail.metrics')}>
      <Figures figures={figures} />
      {decoSec !== null && dive.gases.length === 0 && (
        <Note tone="caution" text={t('logbook.detail.estimate')} />
      )}
      <AppText kind="small">
        {decoSec !== null
          ? t('logbook.detail.basis', {gfHigh: dive.gfHigh ?? defaultGfHigh})
          : t(
              `logbook.detail.${dive.sampleCount > 0 ? 'noGases' : 'noSamples'}`,
            )}
      </AppText>
    </Section>
  );
};
