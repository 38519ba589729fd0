import isEqual from 'fast-deep-equal';
import {
  memo,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ComponentPropsWithRef,
  type ReactElement,
} from 'react';
import {ScrollView, View} from 'react-native';
import {mixesFor, sameMix, type BestMixes} from '../../diving';
import type {GasRole, Mix} from '../../models';
import {layout, radius, themed} from '../../stylesheets';
import {useFormat} from '../format';
import {AppText, memoWrapper, Touchable} from '../generic';

type ChipProps = {
  label: string;
  chosen: boolean;
  mix: Mix;
  onMix: (mix: Mix) => void;
  onShown: (x: number) => void;
};

const Chip = memo(({label, chosen, mix, onMix, onShown}: ChipProps) => {
  const styles = useStyles();
  const [x, setX] = useState(0);
  useEffect(() => {
    if (chosen) {
      onShown(x);
    }
  }, [chosen, onShown, x]);
  return (
    <Touchable
      aria-label={label}
      onPress={() => onMix(mix)}
      onLayout={event => setX(event.nativeEvent.layout.x)}
      style={[styles.chip, chosen && styles.chosen]}>
      <AppText
        kind="label"
        colour={chosen ? 'onBrand' : 'accent'}
        style={styles.text}>
        {label}
      </AppText>
    </Touchable>
  );
}, isEqual);

const Strip = memoWrapper<ComponentPropsWithRef<typeof ScrollView>>(ScrollView);

type Props = {
  role: GasRole;
  /** One of the role's mixes. */
  chosen: Mix | undefined;
  best: BestMixes | null;
  withHelium: boolean;
  onMix: (mix: Mix) => void;
};

/** Room for the chip before the chosen one, which shows that the strip goes on. */
const leadPoints = 70;

/** The mixes that suit a role, one tap each, with the chosen one in view. The best ones don't scroll away. */
export const MixChips = memo(
  ({role, chosen, best, withHelium, onMix}: Props): ReactElement => {
    const format = useFormat();
    const {t} = format;
    const styles = useStyles();
    const strip = useRef<ScrollView>(null);
    const onShown = useCallback(
      (x: number) =>
        strip.current?.scrollTo({
          x: Math.max(0, x - leadPoints),
          animated: false,
        }),
      [],
    );
    const suits = (mix: Mix | null | undefined): mix is Mix =>
      Boolean(mix && (withHelium || mix.he === 0));
    return (
      <View style={styles.chips}>
        {(['nitrox', 'trimix'] as const).map(kind => {
          const mix = best?.[kind];
          return (
            suits(mix) && (
              <Chip
                key={kind}
                label={t('gas.best', {gas: format.shortMix(mix)})}
                chosen={false}
                {...{mix, onMix, onShown}}
              />
            )
          );
        })}
        <Strip
          horizontal
          ref={strip}
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.scroller}
          contentContainerStyle={styles.strip}>
          {mixesFor(role)
            .filter(suits)
            .map(mix => (
              <Chip
                key={`${mix.o2}/${mix.he}`}
                label={format.shortMix(mix)}
                chosen={chosen !== undefined && sameMix(chosen, mix)}
                {...{mix, onMix, onShown}}
              />
            ))}
        </Strip>
      </View>
    );
  },
  isEqual,
);

const useStyles = themed(palette => ({
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  scroller: {flexGrow: 1, flexBasis: 200},
  strip: {gap: 6},
  chip: {
    ...layout.centred,
    paddingHorizontal: 10,
    borderRadius: radius.sheet,
    backgroundColor: palette.page,
  },
  chosen: {backgroundColor: palette.brand},
  text: {fontWeight: '600'},
}));
