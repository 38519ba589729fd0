import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  isKnownGas,
  isRed,
  isSingleNitrox,
  mixOf,
  type BestMixes,
} from '../../diving';
import type {Finding} from '../../models';
import {themed} from '../../stylesheets';
import {useFormat} from '../format';
import {Note, Touchable, useStableCallback} from '../generic';
import {axisEndM, DepthAxis, DepthBand, DepthGaps} from './DepthBands';
import {Findings} from './Findings';
import type {GasDraft, GasItem} from './gasDraft';
import {GasEditor} from './GasEditor';
import {GasHeading, GasMarks, markOf} from './GasRow';

type Props = {
  items: GasItem[];
  /** Those about the set as a whole. */
  findings: Finding[];
  plannedDepthM: number | null;
  openKey: number | null;
  onOpen: (key: number | null) => void;
  onChange: (draft: GasDraft) => void;
  /** The best mixes for the open gas, where they can be worked out. */
  best: BestMixes | null;
  onRemove: (key: number) => void;
  /** Left out where the order is fixed. */
  onMove?: (key: number, by: -1 | 1) => void;
};

const RowButton = ({
  gasKey,
  open,
  onOpen,
  children,
}: {
  gasKey: number;
  open: boolean;
  onOpen: Props['onOpen'];
  children: ReactNode;
}) => (
  <Touchable
    aria-expanded={open}
    onPress={useStableCallback(() => onOpen(open ? null : gasKey))}
    style={styles.summary}>
    {children}
  </Touchable>
);

/** One row for each gas, with its band on a shared depth axis. A tap opens one to edit. */
export const GasList = ({
  items,
  findings,
  plannedDepthM,
  openKey,
  onOpen,
  ...editing
}: Props): ReactElement => {
  const {t} = useTranslation();
  const {units} = useFormat();
  const {row} = useStyles();
  const deepestM =
    plannedDepthM ??
    Math.max(0, ...items.map(({report}) => report?.band.modM ?? 0));
  // While the depth is half typed, the axis stays where it was.
  const [endM, setEndM] = useState(() => axisEndM(units, deepestM || 30));
  if (deepestM > 0 && endM !== axisEndM(units, deepestM)) {
    setEndM(axisEndM(units, deepestM));
  }
  const simple = isSingleNitrox(
    items.map(({draft}) => ({role: draft.base.role, he: draft.he.value ?? 1})),
  );
  const gaps = findings.filter(finding => finding.code === 'depthGap');

  return (
    <View>
      <DepthAxis endM={endM} />
      {gaps.length > 0 && <DepthGaps gaps={gaps} endM={endM} />}
      {items.map((item, index) => {
        const {draft, gas, number, report, findings: own, note} = item;
        const known = isKnownGas(gas) ? gas : null;
        const band = report?.band;
        const open = draft.key === openKey;
        const marks = known ? own.map(markOf) : ['invalid' as const];
        return (
          <View
            key={draft.key}
            role="group"
            aria-label={t('gas.number', {number})}
            style={row}>
            <RowButton gasKey={draft.key} open={open} onOpen={onOpen}>
              <GasHeading
                mix={known && mixOf(known)}
                role={simple ? null : gas.role}
                starts={number === 1}
                analysedO2={known?.analysedO2}
                limit={band ? {depthM: band.exactModM, deep: band.deep} : null}
                open={open}
              />
              <DepthBand
                fromM={band?.minDepthM}
                toM={band?.exactModM}
                fallsShort={own.some(
                  finding => finding.code === 'modShallow' && isRed(finding),
                )}
                plannedDepthM={plannedDepthM}
                endM={endM}
              />
              {!open && marks.length > 0 && (
                <GasMarks codes={marks} red={!known || own.some(isRed)} />
              )}
              {note ? <Note tone="caution" text={note} /> : null}
            </RowButton>
            {open && (
              <GasEditor
                {...editing}
                item={item}
                simple={simple}
                first={index === 0}
                last={index === items.length - 1}
              />
            )}
          </View>
        );
      })}
      {findings.length > 0 && (
        <View style={styles.findings}>
          <Findings findings={findings} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  summary: {gap: 5, paddingTop: 8, paddingBottom: 10},
  findings: {gap: 8, paddingTop: 8},
});

const useStyles = themed(palette => ({
  row: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: palette.hairline,
  },
}));
