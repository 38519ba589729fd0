import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {isHeld, valuesOf} from '../../diving';
import {deviceName, useFormat} from '../format';
import {Banner, Note} from '../generic';
import {outcomeTitle} from './OutcomeReport';
import type {FinishedRun} from './PushResults';
import {useOutcomeSeen} from './useOutcomeSeen';

const isVerified = ({result, state}: FinishedRun): boolean =>
  result?.outcome.kind === 'verified' && isHeld(result, valuesOf(state));

const ComputerOutcome = ({run}: {run: FinishedRun}): ReactElement | null => {
  const {t} = useFormat();
  const {device, result} = run;
  useOutcomeSeen(device.id, useIsFocused() ? result : undefined);
  if (!result || isVerified(run)) {
    return null;
  }
  const text =
    result.outcome.kind === 'verified'
      ? t('card.verdict.changed')
      : outcomeTitle(t, result.outcome);
  return (
    <Note
      strong
      tone="danger"
      text={t('common.labelled', {label: deviceName(t, device), text})}
    />
  );
};

/** How a push ended. It stands in the footer, where it can't be scrolled out of view. */
export const Tally = ({runs}: {runs: FinishedRun[]}): ReactElement => {
  const {t} = useFormat();
  const verified = runs.filter(isVerified).length;
  const total = runs.length;
  const good = verified === total && !runs.some(({status}) => status.doubt);
  // One computer's own card says so, unless something else is wrong with it.
  const told = total === 1 && runs[0]?.status.verdict === 'verified';
  return (
    <>
      {verified > 0 && !told && (
        <Banner
          tone={good ? 'success' : 'caution'}
          text={
            total > 1
              ? t('push.tally', {verified, total})
              : t('push.sentIsThere')
          }
        />
      )}
      {runs.map(run => (
        <ComputerOutcome key={run.device.id} run={run} />
      ))}
    </>
  );
};
