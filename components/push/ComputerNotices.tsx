import type {ReactNode} from 'react';
import {knownContents, type Computer} from '../../diving';
import {
  acceptValues,
  selectIsPushingTo,
  useAppSelector,
  useCommand,
} from '../../store';
import {useFormat} from '../format';
import {Banner, Button, FailureBanner, Panel} from '../generic';
import {ChangeList} from './ChangeList';
import {OutcomeReport} from './OutcomeReport';
import {useStartPush} from './useStartPush';

/** Where a computer doesn't hold what the diver chose, and the ways to put that back or keep it. */
export const ComputerNotices = ({
  computer: {device, state, status},
  children,
}: {
  computer: Computer;
  /** Better ways out, which stand before Keep. */
  children?: ReactNode;
}): ReactNode => {
  const {t} = useFormat();
  const {start, pushing} = useStartPush();
  const sending = useAppSelector(all => selectIsPushingTo(all, device.id));
  const accept = useCommand(acceptValues);
  const {doubt, differences, missed} = status;
  const known = knownContents(state);
  const differs = differences.length > 0;
  const notice = doubt ?? (differs && 'changed');
  if (sending || (!notice && missed.length === 0)) {
    return children;
  }
  return (
    <>
      {notice && (
        <Banner
          tone={doubt ? 'danger' : 'caution'}
          title={t(
            `push.outcomes.${notice === 'didNotTake' ? 'mismatch' : notice}.title`,
          )}
          text={t(`push.outcomes.${notice}.text`)}>
          {differs && (
            <>
              <Panel>
                <ChangeList mismatch changes={differences} />
              </Panel>
              <Button
                kind="main"
                label={t(doubt ? 'push.again' : 'push.putBack')}
                disabled={pushing}
                onPress={() => start({kind: 'restore', deviceIds: [device.id]})}
              />
            </>
          )}
        </Banner>
      )}
      {missed.map(result => (
        <OutcomeReport key={result.startedAt} result={result} state={state} />
      ))}
      {children}
      {known && (
        <Button
          kind={doubt ? 'danger' : 'plain'}
          label={t('push.keepValues')}
          busy={accept.busy}
          onPress={() =>
            accept.run({deviceId: device.id, shown: known.reading.values})
          }
        />
      )}
      <FailureBanner failure={accept.failure} />
    </>
  );
};
