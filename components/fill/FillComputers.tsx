import {memo, useEffect, type ReactElement} from 'react';
import {PixelRatio, StyleSheet, View} from 'react-native';
import type {Computer} from '../../diving';
import {
  readComputer,
  selectLinkFailure,
  tickComputer,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import {layout} from '../../stylesheets';
import {deviceName, useFormat} from '../format';
import {AppText, CheckRow, Note} from '../generic';

/** Reads a computer while the diver types, and says if it is away or diving. */
const Availability = ({
  computer: {device, state},
}: {
  computer: Computer;
}): ReactElement | null => {
  const {t} = useFormat();
  const dispatch = useAppDispatch();
  const failure = useAppSelector(all => selectLinkFailure(all, device.id));
  useEffect(() => {
    dispatch(readComputer(device.id));
  }, [device.id, dispatch]);
  const text = failure
    ? t(`failure.${failure}`)
    : state.contents?.reading.diveInProgress && t('devices.diving');
  return text ? (
    <Note
      tone="caution"
      text={t('common.labelled', {label: deviceName(t, device), text})}
    />
  ) : null;
};

type Props = {computers: Computer[]; ticked: Computer[]};

/** The computers that a fill goes to. */
export const FillComputers = memo(
  ({computers, ticked}: Props): ReactElement => {
    const {t} = useFormat();
    const dispatch = useAppDispatch();
    return (
      <View style={layout.tight}>
        <View style={layout.columns}>
          {computers.map(computer => {
            const {device} = computer;
            return computers.length === 1 ? (
              <AppText key={device.id} kind="section">
                {deviceName(t, device)}
              </AppText>
            ) : (
              <View key={device.id} style={styles.tick}>
                <CheckRow
                  label={deviceName(t, device)}
                  checked={ticked.includes(computer)}
                  onChange={checked =>
                    dispatch(
                      tickComputer({deviceId: device.id, ticked: checked}),
                    )
                  }
                />
              </View>
            );
          })}
        </View>
        {ticked.map(computer => (
          <Availability key={computer.device.id} computer={computer} />
        ))}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  tick: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 140 * PixelRatio.getFontScale(),
  },
});
