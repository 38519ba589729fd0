import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {standardMixes} from '../../diving';
import type {Mix} from '../../models';
import {layout, radius, themed} from '../../stylesheets';
import {useFormat} from '../format';
import {AppText, Touchable} from '../generic';

export type BestKind = 'nitrox' | 'trimix';

type Props = {
  onMix: (mix: Mix) => void;
  /** Left out where there is no depth to suit. */
  onBest?: (kind: BestKind) => void;
};

const bestKinds: BestKind[] = ['nitrox', 'trimix'];

/** Mixes that take one tap. */
export const MixShortcuts = memo(({onMix, onBest}: Props): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const shortcuts = [
    ...(onBest
      ? bestKinds.map(kind => ({
          label: t(`gas.best.${kind}`),
          onPress: () => onBest(kind),
        }))
      : []),
    ...standardMixes.map(mix => ({
      label: mix.he > 0 ? `${mix.o2}/${mix.he}` : format.mix(mix),
      onPress: () => onMix(mix),
    })),
  ];
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.strip}>
      {shortcuts.map(({label, onPress}) => (
        <Touchable key={label} onPress={onPress} style={styles.shortcut}>
          <AppText kind="label" style={styles.text}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </ScrollView>
  );
});

const useStyles = themed(palette => ({
  strip: {gap: 6},
  shortcut: {
    ...layout.centred,
    paddingHorizontal: 10,
    borderRadius: radius.sheet,
    backgroundColor: palette.page,
  },
  text: {fontWeight: '600'},
}));
