import isEqual from 'fast-deep-equal';
import {memo, useCallback, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {GasReport} from '../../diving';
import type {Finding} from '../../models';
import type {Translation} from '../../translation/shape';
import {useFormat} from '../format';
import {AppText, Note, Touchable} from '../generic';

type Term = keyof Translation['terms'];

type TermProps = {
  term: Term;
  label: string;
  open: boolean;
  onPress: (term: Term) => void;
};

const TermButton = memo(({term, label, open, onPress}: TermProps) => (
  <Touchable
    aria-expanded={open}
    onPress={() => onPress(term)}
    style={styles.button}>
    <AppText kind="label" style={styles.term}>
      {label}
    </AppText>
  </Touchable>
));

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
    const onPress = useCallback(
      (term: Term) => setExplained(open => (open === term ? null : term)),
      [],
    );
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
      <View>
        <View style={styles.figures}>
          {figures.map(
            ([term, label, value, shown]) =>
              shown && (
                <View key={term} style={styles.figure}>
                  <TermButton
                    {...{term, label, onPress}}
                    open={term === explained}
                  />
                  <AppText kind="strong" style={styles.value}>
                    {value ?? '–'}
                  </AppText>
                </View>
              ),
          )}
        </View>
        {explained && <Note tone="info" text={t(`terms.${explained}`)} />}
      </View>
    );
  },
  isEqual,
);

const styles = StyleSheet.create({
  figures: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 14},
  figure: {flexGrow: 1, maxWidth: '100%'},
  // The value lies over its button and not in it, so that a keystroke redraws only the text.
  button: {justifyContent: 'flex-end', paddingBottom: 26},
  value: {marginTop: -26, paddingBottom: 6, pointerEvents: 'none'},
  term: {textDecorationLine: 'underline', textDecorationStyle: 'dotted'},
});
