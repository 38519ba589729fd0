import {useEffect, useReducer, useState, type ReactElement} from 'react';
import {createRoot} from 'react-dom/client';
import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {Icon, Toggle, Touchable, AppText} from '../../components/generic';
import {layout, PaletteProvider, themed} from '../../stylesheets';
import type {VirtualComputers} from '../virtualComputers';
import {ComputerCard} from './ComputerCard';

const besideFromWidth = 900;

/** What each virtual computer holds, and its faults: beside the app, or folded above it. */
const DemoPanel = ({
  virtualComputers,
}: {
  virtualComputers: VirtualComputers;
}): ReactElement => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {width, height} = useWindowDimensions();
  const beside = width >= besideFromWidth;
  const [unfolded, setUnfolded] = useState(false);
  const [radioOn, setRadioOn] = useState(true);
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(() => virtualComputers.subscribe(redraw), [virtualComputers]);
  useEffect(
    () => virtualComputers.link.watchRadio(state => setRadioOn(state === 'on')),
    [virtualComputers],
  );
  return (
    <View
      style={[
        styles.panel,
        beside ? [styles.beside, {height}] : {maxHeight: height / 2},
      ]}>
      {!beside && (
        <Touchable
          aria-expanded={unfolded}
          onPress={() => setUnfolded(!unfolded)}
          style={styles.fold}>
          <AppText kind="small">{t('demo.title')}</AppText>
          <Icon name={unfolded ? 'close' : 'expand'} size={16} />
        </Touchable>
      )}
      {(beside || unfolded) && (
        <ScrollView contentContainerStyle={[layout.padded, layout.stack]}>
          {beside && <AppText kind="section">{t('demo.title')}</AppText>}
          <Toggle
            label={t('demo.bluetooth')}
            value={radioOn}
            onChange={on => virtualComputers.link.setRadio(on ? 'on' : 'off')}
          />
          {Object.values(virtualComputers.computers).map(computer => (
            <ComputerCard key={computer.name} computer={computer} />
          ))}
        </ScrollView>
      )}
    </View>
  );
};

export const mountPanel = (virtualComputers: VirtualComputers): void =>
  createRoot(document.getElementById('panel') as HTMLElement).render(
    <PaletteProvider>
      <DemoPanel virtualComputers={virtualComputers} />
    </PaletteProvider>,
  );

const useStyles = themed(palette => ({
  panel: {backgroundColor: palette.page},
  beside: {width: 380, borderLeftWidth: 1, borderColor: palette.hairline},
  fold: {...layout.row, ...layout.centred, minHeight: 26},
}));
