import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  bestMixes,
  deepestPlanM,
  gasReports,
  isKnownGas,
  isSingleNitrox,
  type PartialProfile,
} from '../../diving';
import type {Finding} from '../../models';
import {useFormat} from '../format';
import {axisEndM, DepthAxis, DepthGaps} from './DepthBands';
import {Findings} from './Findings';
import type {GasDraft, GasItem} from './gasDraft';
import {GasEditor} from './GasEditor';
import {GasRow} from './GasRow';
import {groupFindings} from './groupFindings';

type Props = {
  drafts: GasDraft[];
  /** What the drafts and the other fields read as. */
  profile: PartialProfile;
  findings: Finding[];
  /** Set for a computer's gases, which are numbered by their slots. Gives a slot's line, if it has one. */
  slotNote?: (slot: number) => string | undefined;
  openKey: number | null;
  onOpen: (key: number | null) => void;
  onChange: (draft: GasDraft) => void;
  onRemove: (key: number) => void;
  /** Left out where the order is fixed. */
  onMove?: (key: number, by: -1 | 1) => void;
};

/** With no depth and no whole gas to go by. */
const emptyAxisM = 30;

/** One row for each gas, with its band on a shared depth axis. A tap opens one to edit. */
export const GasList = ({
  drafts,
  profile,
  findings,
  slotNote,
  openKey,
  onOpen,
  ...editing
}: Props): ReactElement => {
  const {units} = useFormat();
  const {gases, values, plannedDepthM} = profile;
  const {ofGas, ofSet} = groupFindings(findings);
  const reports = gasReports(profile);
  const items = drafts.map((draft, index): GasItem => {
    const place = slotNote ? draft.key : index;
    const gas = gases[index] ?? draft.base;
    const report = reports[index] ?? null;
    return {
      draft,
      gas,
      report,
      number: place + 1,
      deepestM:
        report?.band.deep && isKnownGas(gas)
          ? deepestPlanM(gas, report.band, values, units)
          : report?.band.exactModM,
      findings: ofGas(place),
      note: slotNote?.(place),
    };
  });
  const best =
    plannedDepthM !== null && profile.unknownKeys.length === 0
      ? bestMixes(
          // A half-typed mix leaves the chips where they are.
          {
            values,
            plannedDepthM,
            gases: items.map(({draft, gas}) => ({...draft.base, ...gas})),
          },
          drafts.findIndex(({key}) => key === openKey),
        )
      : null;
  const deepestM =
    plannedDepthM ??
    Math.max(0, ...items.map(({report}) => report?.band.modM ?? 0));
  const endM = axisEndM(units, deepestM || emptyAxisM);
  const simple = isSingleNitrox(
    items.map(({draft}) => ({role: draft.base.role, he: draft.he.value ?? 1})),
  );
  const gaps = ofSet.filter(finding => finding.code === 'depthGap');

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
                best={best}
                simple={simple}
                first={index === 0}
                last={index === items.length - 1}
              />
            )
          }
        />
      ))}
      {ofSet.length > 0 && (
        <View style={styles.findings}>
          <Findings findings={ofSet} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({findings: {gap: 8, paddingTop: 8}});
