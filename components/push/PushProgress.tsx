import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {isPartial} from '../../diving';
import {
  pushCancelled,
  selectProfile,
  selectPush,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import {layout} from '../../stylesheets';
import {Banner, Button, Page, Words} from '../generic';
import type {ScreenProps} from '../navigation/routes';
import {ComputerRun} from './ComputerRun';
import {useStartPush} from './useStartPush';

export const PushProgress = ({
  navigation,
}: ScreenProps<'Push'>): ReactElement | null => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const start = useStartPush();
  const push = useAppSelector(selectPush);
  const profile = useAppSelector(state =>
    selectProfile(
      state,
      push?.order.kind === 'profile' ? push.order.profileId : null,
    ),
  );

  // Nothing is written later, unseen. A write that has begun runs on to its outcome.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => dispatch(pushCancelled())),
    [dispatch, navigation],
  );

  if (!push) {
    return null;
  }
  const {order} = push;
  const runs = Object.entries(push.runs);
  const underWay = runs.filter(([, run]) => !run.outcome);
  const unverified = runs
    .filter(([, run]) => run.outcome?.kind !== 'verified')
    .map(([deviceId]) => deviceId);
  const blue = underWay.length === runs.length;
  const verifiedCount = runs.length - unverified.length;

  const footer =
    underWay.length > 0 ? (
      <Button
        kind={blue ? 'onBrandPlain' : 'plain'}
        label={t('common.cancel')}
        disabled={underWay.every(
          ([, {step}]) => step === 'write' || step === 'verify',
        )}
        onPress={() => dispatch(pushCancelled())}
      />
    ) : (
      <>
        {verifiedCount > 0 && <Banner tone="info" text={t('push.analyse')} />}
        <View style={layout.columns}>
          {unverified.length > 0 && order.kind !== 'undo' && (
            <Button
              label={t('common.retry')}
              onPress={() => start({...order, deviceIds: unverified})}
              style={layout.column}
            />
          )}
          <Button
            kind="main"
            label={t('common.done')}
            onPress={navigation.goBack}
            style={layout.column}
          />
        </View>
      </>
    );

  return (
    <Page brand={blue} footer={footer}>
      <Words kind="heading" colour={blue ? 'onBrand' : 'accent'}>
        {order.kind === 'profile'
          ? profile?.name
          : t(`push.headings.${order.kind}`)}
      </Words>
      {runs.length > 1 &&
        runs.some(
          ([, {outcome}]) =>
            outcome?.kind === 'verified' && isPartial(outcome.shortfall),
        ) && <Banner tone="caution" text={t('push.tallyPartly')} />}
      {runs.length > 1 && underWay.length === 0 && (
        <Banner
          tone={unverified.length > 0 ? 'danger' : 'success'}
          text={t('push.tally', {verified: verifiedCount, total: runs.length})}
        />
      )}
      {runs.map(([deviceId, run]) => (
        <ComputerRun key={deviceId} deviceId={deviceId} run={run} />
      ))}
    </Page>
  );
};
