import isEqual from 'fast-deep-equal';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  depthUnit,
  maxDepthIn,
  maxDepthToMetres,
  readMix,
  readNumber,
  type NumberRule,
} from '../../diving';
import {plannedDepthRangeM, type Gas} from '../../models';
import {layout} from '../../stylesheets';
import {useFormat} from '../format';
import {Banner, NumberField, useStableCallback} from '../generic';
import {MixFields, type MixText} from './MixFields';
import {useTyped} from './useTyped';

type Props = {
  index: number;
  gas: Gas;
  /** The derived MOD, where the mix and the limits are sound. */
  fullModM: number | undefined;
  onChange: (changed: Partial<Gas>) => void;
};

const percentText = (percent: number): string =>
  Number.isFinite(percent) ? String(percent) : '';

/** The mix, the role and the diver's own MOD. */
export const GasInputs = memo(
  ({index, gas, fullModM, onChange}: Props): ReactElement => {
    const {t} = useTranslation();
    const format = useFormat();
    const {units} = format;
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
      max: maxDepthIn(units, plannedDepthRangeM.max),
    };
    const {fault} = readNumber(limitText, limitRule);
    const limitMessage =
      gas.modLimitM !== undefined && fault
        ? format.typingFault(fault, limitRule)
        : null;
    const label = t('gas.figures.mod');

    const onMixText = useStableCallback(
      ({role = gas.role, ...typed}: Partial<MixText>) => {
        const text = {...mixText, ...typed};
        const {o2, he} = readMix(text.o2, text.he);
        const mix = {o2: o2.value ?? NaN, he: he.value ?? NaN};
        setMixText(text, mix);
        onChange({...mix, role});
      },
    );
    const onLimitText = useStableCallback((text: string) => {
      const typed = readNumber(text, limitRule);
      const typedM = typed.fault ? NaN : maxDepthToMetres(units, typed.value);
      const modLimitM = typed.fault === 'empty' ? undefined : typedM;
      setLimitText(text, modLimitM);
      onChange({modLimitM});
    });

    return (
      <>
        <MixFields
          index={index}
          {...mixText}
          role={gas.role}
          onChange={onMixText}>
          <NumberField
            label={label}
            spoken={t('gas.field', {number: index + 1, field: label})}
            unit={format.unit(limitRule.unit)}
            placeholder={
              fullModM === undefined
                ? undefined
                : format.number(maxDepthIn(units, fullModM))
            }
            value={limitText}
            error={Boolean(limitMessage)}
            onChangeText={onLimitText}
            style={layout.narrowColumn}
          />
        </MixFields>
        {limitMessage ? (
          <Banner
            tone="danger"
            text={t('common.labelled', {label, text: limitMessage})}
          />
        ) : null}
        {fullModM !== undefined && (gas.modLimitM ?? 0) > fullModM && (
          <Banner
            tone="caution"
            text={t('gas.limitTooDeep', {mod: format.maxDepth(fullModM)})}
          />
        )}
      </>
    );
  },
  isEqual,
);
