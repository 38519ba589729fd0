import {useEffect, useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {blankComputerState, originOf} from '../../diving';
import {
  markOutcomeSeen,
  pushCancelled,
  selectComputerStatus,
  selectPairedDevices,
  selectPushRuns,
  useAppDispatch,
  useAppSelector,
  useAppStore,
} from '../../store';
import {AppText, Button, Note, Page} from '../generic';
import type {ScreenProps} from '../navigation';
import {ComputerRun} from './ComputerRun';
import {originText} from './OutcomeReport';
import {PushResults} from './PushResults';

/** A push under way, and then its results. */
export const PushProgress = ({
  navigation,
}: ScreenProps<'Push'>): ReactElement => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const runs = useAppSelector(selectPushRuns);
  const states = useAppSelector(state => state.devices.states);
  const devices = useAppSelector(selectPairedDevices);

  // Nothing is written later, unseen. A write that has begun runs on to its outcome.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => dispatch(pushCancelled())),
    [dispatch, navigation],
  );

  const all = devices.flatMap(device => {
    const run = runs[device.id];
    return run ? {device, run} : [];
  });
  const underWay = all.filter(({run}) => !run.done);
  const finished = all
    .filter(({run}) => run.done)
    .map(({device, run: {order}}) => ({
      device,
      order,
      state: states[device.id] ?? blankComputerState,
      status: selectComputerStatus(store.getState(), device.id),
    }));
  const blue = finished.length === 0;
  const titles = [
    ...new Set(
      all.map(({run}) =>
        run.order.redo
          ? t('push.headings.redo')
          : originText(t, originOf(run.order)),
      ),
    ),
  ];
  const gasesWent = finished.some(
    ({state}) =>
      state.lastPush?.outcome.kind === 'verified' &&
      state.contents?.setup.plannedDepthM,
  );

  // What is asked or has gone wrong stands at the top.
  const scroll = useRef<ScrollView>(null);
  useEffect(() => {
    scroll.current?.scrollTo({y: 0, animated: false});
  }, [underWay.length]);

  const done = (): void => {
    finished.forEach(
      ({device, state: {lastPush}}) =>
        lastPush &&
        dispatch(markOutcomeSeen({deviceId: device.id, shown: lastPush})),
    );
    navigation.goBack();
  };

  return (
    <Page
      scrollRef={scroll}
      brand={blue}
      footer={
        underWay.length === 0 ? (
          <Button kind="main" label={t('common.done')} onPress={done} />
        ) : (
          underWay.some(({run}) => !run.question) && (
            <Button
              kind={blue ? 'onBrandPlain' : 'plain'}
              label={t('common.cancel')}
              disabled={underWay.every(
                ({run}) => run.step === 'write' || run.step === 'verify',
              )}
              onPress={() => dispatch(pushCancelled())}
            />
          )
        )
      }>
      <AppText kind="heading" colour={blue ? 'onBrand' : 'accent'}>
        {titles.join(' · ')}
      </AppText>
      {underWay.map(each => (
        <ComputerRun key={each.device.id} {...each} />
      ))}
      <PushResults runs={finished} complete={underWay.length === 0} />
      {gasesWent && <Note tone="info" text={t('push.analyse')} />}
    </Page>
  );
};
