import {useEffect, useReducer, useState, type ReactElement} from 'react';
import {createRoot} from 'react-dom/client';
import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {Icon, Toggle, Touchable, Words} from '../../components/generic';
import {layout, themed} from '../../stylesheets';
import type {Fleet} from '../fleet';
import {ComputerCard} from './ComputerCard';

const besideFromWidth = 900;

/** What each virtual computer holds, and its faults: beside the app, or folded above it. */
const DemoPanel = ({fleet}: {fleet: Fleet}): ReactElement => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {width, height} = useWindowDimensions();
  const beside = width >= besideFromWidth;
  const [unfolded, setUnfolded] = useState(false);
  const [radioOn, setRadioOn] = useState(true);
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(() => fleet.subscribe(redraw), [fleet]);
  useEffect(
    () => fleet.link.watchRadio(state => setRadioOn(state === 'on')),
    [fleet],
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
          <Words kind="small">{t('demo.title')}</Words>
          <Icon name={unfolded ? 'close' : 'expand'} size={16} />
        </Touchable>
      )}
      {(beside || unfolded) && (
        <ScrollView contentContainerStyle={[layout.padded, layout.stack]}>
          {beside && <Words kind="section">{t('demo.title')}</Words>}
          <Toggle
            label={t('demo.bluetooth')}
            value={radioOn}
            onChange={on => fleet.link.setRadio(on ? 'on' : 'off')}
          />
          {Object.values(fleet.computers).map(computer => (
            <ComputerCard key={computer.name} computer={computer} />
          ))}
        </ScrollView>
      )}
    </View>
  );
};

export const mountPanel = (fleet: Fleet): void =>
  createRoot(document.getElementById('panel') as HTMLElement).render(
    <DemoPanel fleet={fleet} />,
  );

const useStyles = themed(palette => ({
  panel: {backgroundColor: palette.page},
  beside: {width: 380, borderLeftWidth: 1, borderColor: palette.hairline},
  fold: {...layout.row, ...layout.centred, minHeight: 26},
}));
