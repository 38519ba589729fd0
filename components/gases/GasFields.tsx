import isEqual from 'fast-deep-equal';
import {memo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  bestNitrox,
  bestTrimix,
  depthUnit,
  maxDepthIn,
  maxDepthToMetres,
  readMix,
  readNumber,
  type GasReport,
  type MixNeed,
  type NumberRule,
} from '../../diving';
import type {Finding, Gas, Mix} from '../../models';
import {layout} from '../../stylesheets';
import {MixFields, type MixText} from '../common/MixFields';
import {useFormat} from '../common/useFormat';
import {useTyped} from '../common/useTyped';
import {Banner, NumberField, useSteadyCallback} from '../generic';
import {Findings} from './Findings';
import {GasFigures} from './GasFigures';
import {MixShortcuts, type BestKind} from './MixShortcuts';

type Props = GasReport & {
  index: number;
  /** A figure is NaN while its text is no number. */
  gas: Gas;
  findings: Finding[];
  /** What "best" has to suit, where that is known. */ need: Omit<
    MixNeed,
    'role'
  > | null;
  onChange: (index: number, gas: Gas) => void;
};

const proposers = {nitrox: bestNitrox, trimix: bestTrimix};

const percentText = (percent: number): string =>
  Number.isFinite(percent) ? String(percent) : '';

/** The fields, live figures and warnings of one gas. */
export const GasFields = memo(
  ({index, gas, band, load, findings, need, onChange}: Props): ReactElement => {
    const {t} = useTranslation();
    const format = useFormat();
    const {units} = format;
    const [unreached, setUnreached] = useState<{
      kind: BestKind;
      depthM: number;
    } | null>(null);
    const [mixText, setMixText] = useTyped({o2: gas.o2, he: gas.he}, mix => ({
      o2: percentText(mix.o2),
      he: percentText(mix.he),
    }));
    const [limitText, setLimitText] = useTyped(gas.modLimitM, limitM =>
      limitM === undefined || Number.isNaN(limitM)
        ? ''
        : format.number(maxDepthIn(units, limitM)),
    );
    const limitRule: NumberRule = {
      unit: depthUnit(units),
      decimals: 0,
      min: 0,
      max: maxDepthIn(units, 300),
    };
    const limitFault =
      limitText.trim() === ''
        ? undefined
        : readNumber(limitText, limitRule).fault;

    const change = (changed: Partial<Gas>): void => {
      setUnreached(null);
      onChange(index, {...gas, ...changed});
    };
    const onMixText = useSteadyCallback(
      ({role = gas.role, ...typed}: Partial<MixText>) => {
        const text = {...mixText, ...typed};
        const {o2, he} = readMix(text.o2, text.he);
        const mix = {o2: o2.value ?? NaN, he: he.value ?? NaN};
        setMixText(text, mix);
        change({...mix, role});
      },
    );
    // A switch depth belongs to the mix that it was chosen for.
    const onMix = useSteadyCallback((mix: Mix) =>
      change({...mix, modLimitM: undefined}),
    );
    const onBest = useSteadyCallback((kind: BestKind) => {
      const mix =
        need &&
        gas.role !== 'deco' &&
        proposers[kind]({...need, role: gas.role});
      if (mix) {
        onMix(mix);
      } else if (need) {
        setUnreached({kind, depthM: need.plannedDepthM});
      }
    });
    const onLimitText = (text: string): void => {
      const typed = readNumber(text, limitRule);
      const typedM = typed.fault ? NaN : maxDepthToMetres(units, typed.value);
      const modLimitM = typed.fault === 'empty' ? undefined : typedM;
      setLimitText(text, modLimitM);
      change({modLimitM});
    };

    return (
      <>
        <MixShortcuts
          onMix={onMix}
          onBest={gas.role !== 'deco' && need ? onBest : undefined}
        />
        {unreached && (
          <Banner
            tone="caution"
            text={t(`gas.noBest.${unreached.kind}`, {
              depth: format.depth(unreached.depthM),
            })}
          />
        )}
        <MixFields
          index={index}
          {...mixText}
          role={gas.role}
          onChange={onMixText}>
          <NumberField
            label={t('gas.figures.mod')}
            spoken={t('gas.field', {
              number: index + 1,
              field: t('gas.figures.mod'),
            })}
            unit={format.unit(limitRule.unit)}
            placeholder={
              band ? format.number(maxDepthIn(units, band.fullModM)) : undefined
            }
            value={limitText}
            error={Boolean(limitFault)}
            onChangeText={onLimitText}
            style={layout.narrowColumn}
          />
        </MixFields>
        {limitFault && (
          <Banner
            tone="danger"
            text={t('common.labelled', {
              label: t('gas.figures.mod'),
              text: format.typingFault(limitFault, limitRule) ?? '',
            })}
          />
        )}
        {band && (gas.modLimitM ?? 0) > band.fullModM && (
          <Banner
            tone="caution"
            text={t('gas.limitTooDeep', {mod: format.maxDepth(band.fullModM)})}
          />
        )}
        <GasFigures band={band} load={load} />
        <Findings
          findings={findings.filter(
            ({code}) => code !== 'mixInvalid' && code !== 'settingRange',
          )}
        />
      </>
    );
  },
  isEqual,
);
