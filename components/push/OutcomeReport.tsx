import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {
  countChanged,
  isPartial,
  knownContents,
  stillRefused,
} from '../../diving';
import {
  pushSteps,
  type ComputerState,
  type NotSentReason,
  type Outcome,
  type PushOrigin,
  type PushResult,
  type PushStep,
} from '../../models';
import {useFormat} from '../format';
import {Findings} from '../gases';
import {AppText, Banner, Panel, SystemSettingsButton} from '../generic';
import {ChangeList} from './ChangeList';
import {LimitationNotes} from './LimitationNotes';

const reasonText = (t: TFunction, reason: NotSentReason): string => {
  switch (reason) {
    case 'diving':
    case 'blocked':
    case 'nothingToSend':
    case 'nothingFits':
    case 'writeLost':
    case 'cancelled':
    case 'interrupted':
    case 'readyNow':
      return t(`push.reasons.${reason}`);
    default:
      return t(`failure.${reason}`);
  }
};

export const outcomeTitle = (t: TFunction, outcome: Outcome): string => {
  if (outcome.kind === 'notSent') {
    return t(
      outcome.reason === 'writeLost'
        ? 'push.outcomes.notApplied'
        : 'push.outcomes.notSent',
    );
  }
  return t(
    `push.outcomes.${outcome.kind === 'verified' && isPartial(outcome.limitations) ? 'partly' : outcome.kind}.title`,
  );
};

export const originText = (t: TFunction, origin: PushOrigin): string =>
  origin.kind === 'profile' ? origin.name : t(`push.headings.${origin.kind}`);

const StoppedAt = ({step}: {step: PushStep}): ReactElement => {
  const {t} = useFormat();
  return (
    <AppText kind="small" colour="text">
      {t('common.stoppedAt', {
        step: pushSteps.indexOf(step) + 1,
        steps: pushSteps.length,
        name: t(`push.steps.${step}`),
      })}
    </AppText>
  );
};

/** How a push ended, where the dive card and the doubt don't say so. */
export const OutcomeReport = ({
  result,
  state,
}: {
  result: PushResult;
  state: ComputerState;
}): ReactElement | null => {
  const {t} = useFormat();
  const {outcome, origin} = result;
  const known = knownContents(state);
  const lacking = known ? stillRefused(result, known) : [];
  const title = outcomeTitle(t, outcome);
  const named = t('common.labelled', {
    label: title,
    text: originText(t, origin),
  });
  switch (outcome.kind) {
    case 'notSent':
      return (
        <>
          {outcome.limitations && (
            <LimitationNotes limitations={outcome.limitations} />
          )}
          <Banner
            tone={outcome.reason === 'nothingFits' ? 'caution' : 'danger'}
            title={named}
            text={reasonText(t, outcome.reason)}>
            <StoppedAt step={outcome.step} />
            {outcome.reason === 'permissionDenied' && <SystemSettingsButton />}
          </Banner>
          <Findings findings={outcome.blocks ?? []} />
        </>
      );
    case 'refused':
      return (
        <Banner
          tone="danger"
          title={named}
          text={
            outcome.refusal === 'range'
              ? t(
                  `push.outcomes.refused.${countChanged(outcome.changes) === 1 ? 'value' : 'range'}`,
                )
              : t('push.outcomes.refused.other', {refusal: outcome.refusal})
          }>
          {lacking.length > 0 && (
            <Panel>
              <ChangeList mismatch changes={lacking} />
            </Panel>
          )}
        </Banner>
      );
    case 'unconfirmed':
      return null;
    default:
      return <LimitationNotes limitations={outcome.limitations} />;
  }
};
