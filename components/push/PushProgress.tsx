import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {isPartial} from '../../diving';
import type {Outcome} from '../../models';
import {
  pushCancelled,
  selectProfile,
  selectPush,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import {layout} from '../../stylesheets';
import {Banner, Button, Page, AppText} from '../generic';
import type {ScreenProps} from '../navigation/routes';
import {ComputerRun} from './ComputerRun';
import {useStartPush} from './useStartPush';

/** The computer lacks some or all of what was sent, which no retry can change. */
const fellShort = (outcome: Outcome | null): boolean =>
  outcome?.kind === 'verified'
    ? isPartial(outcome.shortfall)
    : outcome?.kind === 'notSent' && outcome.reason === 'nothingFits';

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
  const failed = runs
    .filter(
      ([, {outcome}]) => outcome?.kind !== 'verified' && !fellShort(outcome),
    )
    .map(([deviceId]) => deviceId);
  const blue = underWay.length === runs.length;
  const verifiedCount = runs.filter(
    ([, {outcome}]) => outcome?.kind === 'verified',
  ).length;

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
          {failed.length > 0 && order.kind !== 'undo' && (
            <Button
              label={t('common.retry')}
              onPress={() => start({...order, deviceIds: failed})}
              style={layout.grow}
            />
          )}
          <Button
            kind="main"
            label={t('common.done')}
            onPress={navigation.goBack}
            style={layout.grow}
          />
        </View>
      </>
    );

  return (
    <Page brand={blue} footer={footer}>
      <AppText kind="heading" colour={blue ? 'onBrand' : 'accent'}>
        {order.kind === 'profile'
          ? profile?.name
          : t(`push.headings.${order.kind}`)}
      </AppText>
      {runs.length > 1 && runs.some(([, {outcome}]) => fellShort(outcome)) && (
        <Banner tone="caution" text={t('push.tallyPartly')} />
      )}
      {runs.length > 1 && underWay.length === 0 && (
        <Banner
          tone={failed.length > 0 ? 'danger' : 'success'}
          text={t('push.tally', {verified: verifiedCount, total: runs.length})}
        />
      )}
      {runs.map(([deviceId, run]) => (
        <ComputerRun key={deviceId} deviceId={deviceId} run={run} />
      ))}
    </Page>
  );
};
