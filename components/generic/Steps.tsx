import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {layout, usePalette} from '../../stylesheets';
import {useFormat} from '../format/useFormat';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {LiveText} from './LiveText';

type Props = {
  names: string[];
  /** Counts from 0. */
  current: number;
};

/** Long work as named steps, for a blue ground. */
export const Steps = ({names, current}: Props): ReactElement => {
  const {t} = useFormat();
  const {onBrand} = usePalette();
  return (
    <View style={styles.steps}>
      <LiveText colour="onBrand">
        {t('common.step', {
          step: current + 1,
          steps: names.length,
          name: names[current] ?? '',
        })}
      </LiveText>
      {names.map((name, step) => (
        <View key={name} style={layout.row}>
          {step === current ? (
            <ActivityIndicator
              color={onBrand}
              style={styles.mark}
              aria-hidden
            />
          ) : (
            <Icon
              name={step < current ? 'success' : 'pending'}
              color={onBrand}
            />
          )}
          <AppText
            kind={step === current ? 'strong' : 'body'}
            colour="onBrand"
            style={layout.fill}>
            {name}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  steps: {gap: 10},
  mark: {width: 24, height: 24},
});
