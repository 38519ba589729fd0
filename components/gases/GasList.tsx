import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {isSingleNitrox, type BestMixes} from '../../diving';
import type {Finding} from '../../models';
import {useFormat} from '../format';
import {axisEndM, DepthAxis, DepthGaps} from './DepthBands';
import {Findings} from './Findings';
import type {GasDraft, GasItem} from './gasDraft';
import {GasEditor} from './GasEditor';
import {GasRow} from './GasRow';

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

/** One row for each gas, with its band on a shared depth axis. A tap opens one to edit. */
export const GasList = ({
  items,
  findings,
  plannedDepthM,
  openKey,
  onOpen,
  ...editing
}: Props): ReactElement => {
  const {units} = useFormat();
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
      {items.map((item, index) => (
        <GasRow
          key={item.draft.key}
          {...{item, simple, plannedDepthM, endM, onOpen}}
          editor={
            item.draft.key === openKey && (
              <GasEditor
                {...editing}
                item={item}
                simple={simple}
                first={index === 0}
                last={index === items.length - 1}
              />
            )
          }
        />
      ))}
      {findings.length > 0 && (
        <View style={styles.findings}>
          <Findings findings={findings} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({findings: {gap: 8, paddingTop: 8}});
