import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  acceptValues,
  selectComputerState,
  selectComputerStatus,
  selectIsPushingTo,
  useAppSelector,
  useCommand,
} from '../../store';
import {Banner, Button, FailureBanner, Panel} from '../generic';
import {ChangeList} from './ChangeList';

/** Why a computer must be checked before diving, and the ways to end that. */
export const DoubtReport = ({
  deviceId,
  children,
}: {
  deviceId: string;
  children?: ReactNode;
}): ReactElement | null => {
  const {t} = useTranslation();
  const {doubt} = useAppSelector(state =>
    selectComputerStatus(state, deviceId),
  );
  const {contents} = useAppSelector(state =>
    selectComputerState(state, deviceId),
  );
  const sending = useAppSelector(state => selectIsPushingTo(state, deviceId));
  const accept = useCommand(acceptValues);
  if (!doubt || sending) {
    return null;
  }
  const differences = doubt.kind === 'unconfirmed' ? [] : doubt.differences;
  const ignored =
    differences.length > 0 && differences.every(({didNotTake}) => didNotTake);
  return (
    <Banner
      tone="danger"
      title={t(`push.outcomes.${doubt.kind}.title`)}
      text={t(
        ignored
          ? 'push.outcomes.mismatch.didNotTake'
          : `push.outcomes.${doubt.kind}.text`,
      )}>
      {differences.length > 0 && (
        <Panel>
          <ChangeList
            mismatch
            changes={differences.flatMap(({changes}) => changes)}
            setup={contents?.setup}
          />
        </Panel>
      )}
      {children}
      {doubt.kind !== 'unconfirmed' && contents && (
        <Button
          kind="danger"
          label={t('push.keepValues')}
          busy={accept.busy}
          onPress={() => accept.run({deviceId, shown: contents.reading.values})}
        />
      )}
      <FailureBanner failure={accept.failure} />
    </Banner>
  );
};
