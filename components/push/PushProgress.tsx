import {useEffect, useRef, type ReactElement} from 'react';
import type {ScrollView} from 'react-native';
import {originOf} from '../../diving';
import {
  markOutcomeSeen,
  pushCancelled,
  selectComputers,
  selectPushRuns,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import {useFormat} from '../format';
import {AppText, Button, Note, Page} from '../generic';
import {useCloseWhen, type ScreenProps} from '../navigation';
import {Answers} from './Answers';
import {ComputerRun} from './ComputerRun';
import {originText} from './OutcomeReport';
import {PushResults} from './PushResults';
import {Tally} from './Tally';

/** A push under way, and then its results. */
export const PushProgress = ({
  navigation,
  route: {
    params: {order},
  },
}: ScreenProps<'Push'>): ReactElement => {
  const {t} = useFormat();
  const dispatch = useAppDispatch();
  const runs = useAppSelector(selectPushRuns);
  const computers = useAppSelector(selectComputers).filter(({device}) =>
    order.deviceIds.includes(device.id),
  );

  // Nothing is written later, unseen. A write that has begun runs on to its outcome.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => dispatch(pushCancelled())),
    [dispatch, navigation],
  );

  const underWay = computers.flatMap(({device}) => {
    const run = runs[device.id];
    return run ? {device, run} : [];
  });
  const all = computers.map(computer => ({
    ...computer,
    result: computer.state.results.find(
      ({startedAt}) => startedAt === order.startedAt,
    ),
  }));
  const finished = all.filter(({device}) => !runs[device.id]);
  const blue = finished.length === 0;

  // Back from an undo, there is nothing left to show of the push that it replaced.
  const replaced = finished.some(
    ({result, state}) =>
      !result &&
      state.results.some(({startedAt}) => startedAt > order.startedAt),
  );
  useCloseWhen(replaced && underWay.length === 0);

  // What is asked or has gone wrong stands at the top.
  const scroll = useRef<ScrollView>(null);
  useEffect(() => {
    scroll.current?.scrollTo({y: 0, animated: false});
  }, [underWay.length]);

  const done = (): void => {
    for (const {device, result} of finished) {
      if (result) {
        dispatch(markOutcomeSeen({deviceId: device.id, shown: result}));
      }
    }
    // An undo's screen lies over that of the push which it takes back.
    navigation.pop(
      navigation.getState().routes.filter(({name}) => name === 'Push').length,
    );
  };
  const decline = (deviceIds: string[]): void => {
    deviceIds.forEach(id => dispatch(pushCancelled(id)));
    if (deviceIds.length === all.length && !all.some(({result}) => result)) {
      navigation.goBack();
    }
  };

  return (
    <Page
      scrollRef={scroll}
      brand={blue}
      footer={
        underWay.length === 0 ? (
          <>
            <Tally runs={finished} />
            <Button kind="main" label={t('common.done')} onPress={done} />
          </>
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
        {order.kind === 'undo' && order.redo
          ? t('push.headings.redo')
          : originText(t, originOf(order))}
      </AppText>
      {underWay.map(each => (
        <ComputerRun key={each.device.id} {...each} />
      ))}
      <Answers runs={runs} onBlue={blue} onDecline={decline} />
      {!blue && <PushResults runs={finished} order={order} />}
      {!blue && order.kind === 'profile' && order.profile.gases.length > 0 && (
        <Note tone="info" text={t('push.analyse')} />
      )}
    </Page>
  );
};
