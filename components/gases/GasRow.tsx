import isEqual from 'fast-deep-equal';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {isRed} from '../../diving';
import type {Finding, GasRole, Mix} from '../../models';
import {layout} from '../../stylesheets';
import type {Translation} from '../../translation/shape';
import {useFormat} from '../format';
import {AppText, Icon, Note} from '../generic';

type HeadingProps = {
  /** Null while it is half typed. */
  mix: Mix | null;
  role: GasRole | null;
  starts: boolean;
  analysedO2?: number;
  /** Its MOD, which for a gas that is not a deep gas reads as its switch depth. */
  limit: {depthM: number; deep: boolean} | null;
  open: boolean;
};

export const GasHeading = memo(
  ({
    mix,
    role,
    starts,
    analysedO2,
    limit,
    open,
  }: HeadingProps): ReactElement => {
    const {t} = useTranslation();
    const format = useFormat();
    const details = [
      role && t(`gas.roles.${role}`),
      role && starts && t('gas.start'),
      analysedO2 && format.amount(analysedO2, 'percent', 1),
    ].filter(Boolean);
    return (
      <View style={layout.row}>
        <View style={styles.names}>
          <AppText kind="section" role={undefined}>
            {mix ? format.mix(mix) : '–'}
          </AppText>
          <AppText kind="small" style={layout.shrink}>
            {details.join(', ')}
          </AppText>
          <AppText kind="strong" colour="accent" style={styles.limit}>
            {limit
              ? t(limit.deep ? 'gas.modIs' : 'gas.switchAt', {
                  depth: format.maxDepth(limit.depthM),
                })
              : ''}
          </AppText>
        </View>
        <Icon name={open ? 'collapse' : 'expand'} size={18} />
      </View>
    );
  },
  isEqual,
);

export type MarkCode = keyof Translation['gas']['marks'];

/** A word for each warning, until the gas is opened. */
export const GasMarks = memo(
  ({codes, red}: {codes: MarkCode[]; red: boolean}): ReactElement => {
    const {t} = useTranslation();
    return (
      <Note
        tone={red ? 'danger' : 'caution'}
        text={codes.map(code => t(`gas.marks.${code}`)).join(' · ')}
      />
    );
  },
  isEqual,
);

const markCodes: string[] = [
  'modShallow',
  'ppo2High',
  'hypoxic',
  'startGas',
  'diluentRich',
  'narcosis',
  'density',
  'counterdiffusion',
  'duplicateGas',
] satisfies MarkCode[];

export const markOf = (finding: Finding): MarkCode => {
  if (finding.code === 'modShallow' && !isRed(finding)) {
    return 'atMod';
  }
  return markCodes.includes(finding.code)
    ? (finding.code as MarkCode)
    : 'invalid';
};

const styles = StyleSheet.create({
  names: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
  },
  limit: {flexGrow: 1, textAlign: 'right'},
});
