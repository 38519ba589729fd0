import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {mismatchIn, readSlots} from '../../diving';
import type {Outcome} from '../../models';
import {
  selectComputerState,
  selectIsPushing,
  selectIsPushingTo,
  useAppSelector,
} from '../../store';
import {layout} from '../../stylesheets';
import {slotText, useFormat} from '../format';
import {AppText, Button, LabelledRow, Section} from '../generic';
import {useAppNavigation} from '../navigation/routes';
import {OutcomeReport} from '../push/OutcomeReport';
import {useStartPush} from '../push/useStartPush';
import {FreshReading} from './FreshReading';
import {HoldingNote} from './HoldingNote';

/** What is on the computer, and how the last write ended unless it was verified. */
export const HeldSetup = ({deviceId}: {deviceId: string}): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const start = useStartPush();
  const notes = useAppSelector(state => selectComputerState(state, deviceId));
  const {reading, unconfirmed, undo} = notes;
  // A standing mismatch matters more than how any later attempt ended.
  const differences = unconfirmed ? [] : mismatchIn(notes);
  const lastOutcome: Outcome | null =
    differences.length > 0
      ? {kind: 'mismatch', differences}
      : notes.lastOutcome;
  const pushing = useAppSelector(selectIsPushing);
  const sending = useAppSelector(state => selectIsPushingTo(state, deviceId));
  // During a doubt the last reading may no longer be what the computer holds.
  const known = unconfirmed ? null : reading;
  return (
    <Section title={t('devices.onIt')}>
      <HoldingNote deviceId={deviceId} />
      <View>
        {readSlots(known?.values ?? {}).map(
          (slot, index) =>
            slot.enabled && (
              <LabelledRow
                key={index}
                label={t('gas.number', {number: index + 1})}
                value={slotText(t, format, slot)}
              />
            ),
        )}
      </View>
      <FreshReading deviceId={deviceId} />
      {known && (
        <View style={layout.columns}>
          <Button
            icon="copy"
            label={t('devices.capture')}
            onPress={() =>
              navigation.navigate('ProfileEditor', {
                captureFrom: deviceId,
                deviceId,
              })
            }
            style={layout.grow}
          />
          {undo && (
            <Button
              icon="undo"
              label={t('push.undo')}
              disabled={pushing}
              onPress={() => start({kind: 'undo', deviceIds: [deviceId]})}
              style={layout.grow}
            />
          )}
        </View>
      )}
      {lastOutcome && lastOutcome.kind !== 'verified' && !sending && (
        <>
          <AppText kind="strong">{t('devices.lastWrite')}</AppText>
          <OutcomeReport outcome={lastOutcome} />
        </>
      )}
    </Section>
  );
};
