import isEqual from 'fast-deep-equal';
import {memo, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {GasReport} from '../../diving';
import type {Finding} from '../../models';
import type {Translation} from '../../translation/shape';
import {useFormat} from '../format';
import {AppText, MemoTouchable, Note, useStableCallback} from '../generic';

type Term = keyof Translation['terms'];

type FigureProps = {
  label: string;
  value: string;
  open: boolean;
  onPress: () => void;
};

const Figure = ({label, value, open, onPress}: FigureProps): ReactElement => (
  <MemoTouchable
    aria-expanded={open}
    onPress={useStableCallback(onPress)}
    style={styles.figure}>
    <AppText kind="label" style={styles.term}>
      {label}
    </AppText>
    <AppText kind="strong">{value}</AppText>
  </MemoTouchable>
);

type Props = {
  report: GasReport | null;
  /** END and density are those of a rebreather's loop. */
  loop: boolean;
  warned: Finding['code'][];
  /** Without it, END and density show only when they are warned about. */
  full: boolean;
};

/** Each figure explains its term on a tap. */
export const GasFigures = memo(
  ({report, loop, warned, full}: Props): ReactElement => {
    const format = useFormat();
    const {t} = format;
    const [explained, setExplained] = useState<Term | null>(null);
    const {band, load} = report ?? {};
    // Beside a red MOD warning, 1.404 must not read as 1.4.
    const past =
      band &&
      load &&
      load.depthM >= band.fullModM + 1 &&
      load.ppo2 <= band.ppo2Limit;

    const figures: [Term, string, string | null | undefined, boolean][] = [
      ['mod', t('gas.mod'), band && format.maxDepth(band.exactModM), true],
      [
        'ppo2',
        load
          ? t('gas.figures.ppo2At', {depth: format.depth(load.depthM)})
          : t('gas.figures.ppo2'),
        load &&
          (past ? `>\u00a0${format.bar(load.ppo2)}` : format.bar(load.ppo2)),
        true,
      ],
      [
        'minDepth',
        t('gas.figures.minDepth'),
        band && format.minDepth(band.minDepthM),
        Boolean(band?.minDepthM),
      ],
      [
        'end',
        t(loop ? 'gas.figures.loopEnd' : 'gas.figures.end'),
        load && format.end(load.exactEndM, load.depthM),
        full || warned.includes('narcosis'),
      ],
      [
        'density',
        t(loop ? 'gas.figures.loopDensity' : 'gas.figures.density'),
        load &&
          t('gas.gramsPerLitre', {density: format.number(load.density, 1, 1)}),
        full || warned.includes('density'),
      ],
    ];
    return (
      <>
        <View style={styles.figures}>
          {figures.map(
            ([term, label, value, shown]) =>
              shown && (
                <Figure
                  key={term}
                  label={label}
                  value={value ?? '–'}
                  open={term === explained}
                  onPress={() => setExplained(term === explained ? null : term)}
                />
              ),
          )}
        </View>
        {explained && <Note tone="info" text={t(`terms.${explained}`)} />}
      </>
    );
  },
  isEqual,
);

const styles = StyleSheet.create({
  figures: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 14},
  figure: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'flex-end',
    paddingBottom: 6,
  },
  term: {textDecorationLine: 'underline', textDecorationStyle: 'dotted'},
});
