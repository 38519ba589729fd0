import isEqual from 'fast-deep-equal';
import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {isKnownGas, isRed, mixOf} from '../../diving';
import type {Finding, GasRole, Mix} from '../../models';
import {layout, themed} from '../../stylesheets';
import type {Translation} from '../../translation/shape';
import {useFormat} from '../format';
import {
  AppText,
  Icon,
  MemoTouchable,
  Note,
  useStableCallback,
} from '../generic';
import {DepthBand} from './DepthBands';
import type {GasItem} from './gasDraft';

type HeadingProps = {
  /** Null while it is half typed. */
  mix: Mix | null;
  role: GasRole | null;
  starts: boolean;
  analysedO2?: number;
  /** Its MOD, which for a gas that is not a deep gas reads as its switch depth. */
  limit: {depthM: number; deep: boolean; red: boolean} | null;
  open: boolean;
};

const GasHeading = memo(
  ({
    mix,
    role,
    starts,
    analysedO2,
    limit,
    open,
  }: HeadingProps): ReactElement => {
    const format = useFormat();
    const {t} = format;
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
          <AppText
            kind="strong"
            colour={limit?.red ? 'danger' : 'accent'}
            style={styles.limit}>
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

type MarkCode = keyof Translation['gas']['marks'];

/** A word for each warning, until the gas is opened. */
const GasMarks = memo(
  ({codes, red}: {codes: MarkCode[]; red: boolean}): ReactElement => {
    const {t} = useFormat();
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
  'modTooDeep',
  'noHelium',
  'hypoxic',
  'startGas',
  'diluentRich',
  'narcosis',
  'density',
  'counterdiffusion',
  'duplicateGas',
] satisfies MarkCode[];

const markOf = (finding: Finding): MarkCode => {
  if (finding.code === 'modShallow' && !isRed(finding)) {
    return 'atMod';
  }
  return markCodes.includes(finding.code)
    ? (finding.code as MarkCode)
    : 'invalid';
};

type Props = {
  item: GasItem;
  /** A single nitrox, which shows no role. */
  simple: boolean;
  plannedDepthM: number | null;
  endM: number;
  onOpen: (key: number | null) => void;
  /** False while the row is closed. */
  editor: ReactElement | false;
};

/** A gas with its band. A closed row is redrawn only when its own figures change. */
export const GasRow = memo(
  ({
    item,
    simple,
    plannedDepthM,
    endM,
    onOpen,
    editor,
  }: Props): ReactElement => {
    const {t} = useFormat();
    const {row} = useStyles();
    const {draft, gas, number, report, deepestM, findings, note} = item;
    const known = isKnownGas(gas) ? gas : null;
    const band = report?.band;
    const open = editor !== false;
    const marks = known ? findings.map(markOf) : ['invalid' as const];
    const tooDeep = findings.find(finding => finding.code === 'modTooDeep');
    return (
      <View role="group" aria-label={t('gas.number', {number})} style={row}>
        <MemoTouchable
          aria-expanded={open}
          onPress={useStableCallback(() => onOpen(open ? null : draft.key))}
          style={styles.summary}>
          <GasHeading
            mix={known && mixOf(known)}
            role={simple ? null : gas.role}
            starts={number === 1}
            analysedO2={known?.analysedO2}
            limit={
              band
                ? {
                    depthM: tooDeep?.modM ?? band.exactModM,
                    deep: band.deep,
                    red: tooDeep !== undefined,
                  }
                : null
            }
            open={open}
          />
          <DepthBand
            fromM={band?.minDepthM}
            toM={deepestM}
            fallsShort={findings.some(
              finding => 'depthM' in finding && isRed(finding),
            )}
            plannedDepthM={plannedDepthM}
            endM={endM}
          />
          {!open && marks.length > 0 && (
            <GasMarks codes={marks} red={!known || findings.some(isRed)} />
          )}
          {note ? <Note tone="caution" text={note} /> : null}
        </MemoTouchable>
        {editor}
      </View>
    );
  },
  (before, next) => !before.editor && !next.editor && isEqual(before, next),
);

const useStyles = themed(palette => ({
  row: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: palette.hairline,
  },
}));

const styles = StyleSheet.create({
  summary: {gap: 5, paddingTop: 8, paddingBottom: 10},
  names: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
  },
  limit: {flexGrow: 1, textAlign: 'right'},
});
