import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {IconName} from '../../assets/icons';
import type {GearType, ServiceState} from '../../diving';
import type {GearItem} from '../../models';
import {layout, themed} from '../../stylesheets';
import {useFormat} from '../format';
import {AppText, Button, Icon, Pill, Touchable} from '../generic';
import {gearName, knownType} from './gearName';

const typeIcons: Record<GearType, IconName> = {
  regulator: 'regulator',
  bcd: 'bcd',
  cylinder: 'cylinder',
  computer: 'computer',
  rebreather: 'rebreather',
  suit: 'suit',
  light: 'tip',
  camera: 'camera',
  other: 'mask',
};

const tones = {due: 'danger', soon: 'caution', fine: 'success'} as const;

type Props = {
  item: GearItem;
  service: ServiceState | null;
  onPress: () => void;
  onServiced: () => void;
};

export const GearRow = ({
  item,
  service,
  onPress,
  onServiced,
}: Props): ReactElement => {
  const format = useFormat();
  const {t} = format;
  const styles = useStyles();
  const type = knownType(item);
  const name = gearName(t, item);
  const typeName = t(`gear.types.${type}`);
  return (
    <View style={styles.row}>
      <Touchable onPress={onPress} style={styles.summary}>
        <Icon name={typeIcons[type]} size={iconSize} />
        <View style={styles.lines}>
          {name !== typeName && <AppText kind="label">{typeName}</AppText>}
          <AppText kind="strong">{name}</AppText>
          {item.serial !== '' && (
            <AppText kind="small">
              {t('gear.serial', {serial: item.serial})}
            </AppText>
          )}
          {service && (
            <View style={layout.wrap}>
              {service.status !== 'fine' && (
                <Pill
                  tone={tones[service.status]}
                  text={t(`gear.${service.status}`)}
                />
              )}
              <AppText
                kind="small"
                colour={tones[service.status]}
                style={layout.shrink}>
                {t(
                  service.status === 'due'
                    ? 'gear.dueSince'
                    : 'gear.nextService',
                  {
                    date: format.date(service.dueAt),
                  },
                )}
              </AppText>
            </View>
          )}
        </View>
        <Icon name="next" size={20} />
      </Touchable>
      {service && (
        <Button
          kind="quiet"
          icon="check"
          label={t('gear.servicedToday')}
          spoken={t('gear.servicedSpoken', {name})}
          onPress={onServiced}
          style={styles.serviced}
        />
      )}
    </View>
  );
};

const iconSize = 48;

const useStyles = themed(palette => ({
  row: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: palette.hairline,
  },
  summary: {...layout.row, gap: 12, paddingVertical: 10},
  lines: {flex: 1, gap: 2},
  serviced: {
    alignSelf: 'flex-start',
    marginLeft: iconSize - 4,
    marginTop: -8,
    marginRight: 12,
  },
}));
