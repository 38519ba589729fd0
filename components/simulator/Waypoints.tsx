import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {waypointLimits} from '../../diving';
import {layout} from '../../stylesheets';
import {useFormat} from '../format';
import {useCodecs} from '../forms';
import {AppText, Button, IconButton, Section, TextField} from '../generic';
import {waypointCodecs, type Route, type WaypointText} from './waypointDraft';

const laterMin = 5;

type Props = {
  typed: WaypointText[];
  route: Route;
  onChange: (typed: WaypointText[]) => void;
};

export const Waypoints = memo(
  ({typed, route, onChange}: Props): ReactElement => {
    const format = useFormat();
    const {t} = format;
    const fields = waypointCodecs(useCodecs());
    const columns = [
      {name: 'depth', label: t('simulator.display.depth')},
      {name: 'minute', label: t('simulator.display.time')},
    ] as const;
    const add = (): void => {
      const last = route.waypoints?.[route.waypoints.length - 1];
      const minute = last ? format.number(last.tSec / 60 + laterMin, 2) : '';
      onChange([
        ...typed,
        {depth: typed[typed.length - 1]?.depth ?? '', minute},
      ]);
    };
    return (
      <Section title={t('simulator.waypoints')}>
        <AppText kind="small">{t('simulator.waypointsHint')}</AppText>
        {typed.map((waypoint, index) => (
          <View key={index} style={styles.waypoint}>
            <View style={[layout.fill, layout.columns]}>
              {columns.map(({name, label}) => (
                <TextField
                  key={name}
                  label={label}
                  spoken={t('simulator.waypointField', {
                    number: index + 1,
                    field: label,
                  })}
                  {...fields[name].input}
                  value={waypoint[name]}
                  error={route.errors[index]?.[name]}
                  onChangeText={text =>
                    onChange(
                      typed.map((each, i) =>
                        i === index ? {...each, [name]: text} : each,
                      ),
                    )
                  }
                  style={layout.column}
                />
              ))}
            </View>
            <View style={styles.remove}>
              <IconButton
                icon="trash"
                colour="danger"
                label={t('simulator.removeWaypoint', {number: index + 1})}
                disabled={typed.length === 1}
                onPress={() => onChange(typed.filter((_, i) => i !== index))}
              />
            </View>
          </View>
        ))}
        {typed.length < waypointLimits.count && (
          <Button
            icon="plus"
            label={t('simulator.addWaypoint')}
            onPress={add}
          />
        )}
      </Section>
    );
  },
);

const styles = StyleSheet.create({
  waypoint: {flexDirection: 'row'},
  remove: {paddingTop: 22},
});
