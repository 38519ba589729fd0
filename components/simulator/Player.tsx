import type {ReactElement} from 'react';
import {View} from 'react-native';
import {displayAt, type SimulatedDive} from '../../diving';
import type {SettingValues} from '../../models';
import {layout} from '../../stylesheets';
import {useFormat} from '../format';
import {Button, Choice, IconButton} from '../generic';
import {DepthChart} from '../logbook/detail/DepthChart';
import {ComputerScreen} from './ComputerScreen';
import {speeds, usePlayback} from './usePlayback';

type Props = {
  dive: SimulatedDive;
  values: SettingValues;
  disabled: boolean;
};

/** Plays a dive on the computer's screen. A changed dive is shown at the same minute. */
export const Player = ({dive, values, disabled}: Props): ReactElement => {
  const {t} = useFormat();
  const {tSec, playing, speed, setSpeed, toggle, rewind} = usePlayback(
    dive.samples[dive.samples.length - 1]?.[0] ?? 0,
  );
  const display = displayAt(dive, values, tSec);
  return (
    <>
      <ComputerScreen display={display} tSec={tSec} values={values} />
      <View style={layout.row}>
        <Button
          kind="main"
          icon={playing ? 'pause' : 'play'}
          label={t(playing ? 'simulator.pause' : 'simulator.play')}
          disabled={disabled && !playing}
          onPress={toggle}
          style={layout.fill}
        />
        <IconButton
          icon="undo"
          label={t('simulator.restart')}
          disabled={tSec === 0}
          onPress={rewind}
        />
      </View>
      <Choice
        bare
        label={t('simulator.speed')}
        options={speeds.map(value => ({
          value,
          label: t('simulator.times', {factor: value}),
        }))}
        value={speed}
        onChange={setSpeed}
      />
      <DepthChart
        samples={dive.samples}
        gases={dive.gases}
        height={150}
        diver={{tSec, depthM: display.depthM}}
      />
    </>
  );
};
