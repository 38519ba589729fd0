import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {defaultGfHigh, metricLimits, pastLimits} from '../../../diving';
import type {Dive} from '../../../models';
import type {DiveReport} from '../../../store';
import {percentText, shown, useFormat, type Format} from '../../format';
import {AppText, Figures, Note, Section, type Figure} from '../../generic';

const metricTexts = (t: TFunction, format: Format) => ({
  maxAscentMpm: (rate: number) =>
    t('logbook.detail.perMinute', {distance: format.depth(rate)}),
  ppo2Max: format.bar,
  cnsPct: (value: number) => percentText(format, value),
  gfEnd: (value: number) => percentText(format, value),
});

/** What the figures rest on, or why there are none. */
const basisText = (t: TFunction, dive: Dive): string => {
  if (dive.metrics.decoSec !== null) {
    return dive.gfHigh === undefined
      ? t('logbook.detail.basisAssumed', {gfHigh: defaultGfHigh})
      : t('logbook.detail.basis', {gfHigh: dive.gfHigh});
  }
  return t(`logbook.detail.${dive.gases.length > 0 ? 'noPpo2' : 'noGases'}`);
};

export const Metrics = ({report}: {report: DiveReport}): ReactElement => {
  const format = useFormat();
  const {t} = format;
  const {dive, carriedOver, incomplete} = report;
  const {maxAscentMpm, decoSec, ppo2Min, ppo2Max, cnsPct, gfEnd} = dive.metrics;
  const texts = metricTexts(t, format);
  const figures: Figure[] = [
    {
      label: t('logbook.detail.avgDepth'),
      value: shown(dive.avgDepthM, format.depth),
    },
    {
      label: t('logbook.detail.ascent'),
      value: shown(maxAscentMpm, texts.maxAscentMpm),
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
    {label: t('logbook.detail.cns'), value: shown(cnsPct, texts.cnsPct)},
    {label: t('logbook.detail.gfEnd'), value: shown(gfEnd, texts.gfEnd)},
  ];
  const computed = decoSec !== null;
  return (
    <Section title={t('logbook.detail.metrics')}>
      <Figures figures={figures} />
      {pastLimits(dive.metrics).map(name => (
        <Note
          key={name}
          tone="danger"
          text={t(`logbook.detail.pastLimit.${name}`, {
            limit: texts[name](metricLimits[name]),
          })}
        />
      ))}
      {computed && dive.gases.length === 0 && (
        <Note tone="caution" text={t('logbook.detail.estimate')} />
      )}
      {computed && incomplete && (
        <Note tone="caution" text={t('logbook.detail.earlierLeftOut')} />
      )}
      {Boolean(dive.droppedSamples) && (
        <Note
          tone="info"
          text={t('logbook.detail.dropped', {count: dive.droppedSamples})}
        />
      )}
      {computed && carriedOver && (
        <AppText kind="small">{t('logbook.detail.carriedOver')}</AppText>
      )}
      <AppText kind="small">{basisText(t, dive)}</AppText>
    </Section>
  );
};
