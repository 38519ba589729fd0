import type {ReactElement} from 'react';
import {
  clockKey,
  findingKey,
  modCorrections,
  unaccepted,
  valuesOf,
  type Computer,
} from '../../diving';
import {acceptComputerWarnings, startPush, useAppDispatch} from '../../store';
import {deviceName, useFormat} from '../format';
import {Button, Note} from '../generic';
import {clockText} from './changeLines';
import {useStartPush} from './useStartPush';

const idsOf = (computers: Computer[]): string[] =>
  computers.map(({device}) => device.id);

/** The way out of each thing that the dive card finds wrong. */
export const CardActions = ({
  computers,
}: {
  computers: Computer[];
}): ReactElement => {
  const {t, units} = useFormat();
  const dispatch = useAppDispatch();
  const {start, pushing} = useStartPush();
  const tooDeep = computers.flatMap(({device, state}) => {
    const edits = modCorrections(state);
    return edits ? {device, edits} : [];
  });
  const toConfirm = unaccepted(
    computers.flatMap(({status}) => status.toConfirm),
  ).filter(({code}) => code !== 'modTooDeep');
  const otherUnits = computers.filter(
    ({state}) => (valuesOf(state).units ?? units) !== units,
  );
  const wrongClocks = computers.filter(({state}) => valuesOf(state)[clockKey]);
  return (
    <>
      {tooDeep.map(({device, edits}) => (
        <Button
          key={device.id}
          kind="danger"
          label={t('card.correctMod', {name: deviceName(t, device)})}
          disabled={pushing}
          onPress={() =>
            start({kind: 'settings', edits, deviceIds: [device.id]})
          }
        />
      ))}
      {toConfirm.length > 0 && (
        <Button
          kind="danger"
          label={t('push.accept', {count: toConfirm.length})}
          disabled={pushing}
          onPress={() =>
            idsOf(computers).forEach(deviceId =>
              dispatch(
                acceptComputerWarnings({
                  deviceId,
                  keys: toConfirm.map(findingKey),
                }),
              ),
            )
          }
        />
      )}
      {otherUnits.length > 0 && (
        <Button
          label={t(`card.setUnits.${units}`, {count: otherUnits.length})}
          disabled={pushing}
          onPress={() =>
            dispatch(
              startPush({kind: 'units', units, deviceIds: idsOf(otherUnits)}),
            )
          }
        />
      )}
      {wrongClocks.map(({device, state}) => (
        <Note
          key={device.id}
          tone="caution"
          text={t('card.clock.wrong', {
            name: deviceName(t, device),
            offset: clockText(t, Number(valuesOf(state)[clockKey])),
          })}
        />
      ))}
      {wrongClocks.length > 0 && (
        <Button
          label={t('card.clock.set')}
          disabled={pushing}
          onPress={() =>
            dispatch(startPush({kind: 'clock', deviceIds: idsOf(wrongClocks)}))
          }
        />
      )}
    </>
  );
};
