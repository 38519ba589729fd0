import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {isPartial} from '../../diving';
import {
  pushSteps,
  type NotSentReason,
  type Outcome,
  type PushStep,
} from '../../models';
import {Findings} from '../gases/Findings';
import {Banner, AppText, SystemSettingsButton} from '../generic';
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
      return t(`push.reasons.${reason}`);
    default:
      return t(`failure.${reason}`);
  }
};

const StoppedAt = ({step}: {step: PushStep}): ReactElement => {
  const {t} = useTranslation();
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

/** How a write ended, and what to do about it. */
export const OutcomeReport = ({outcome}: {outcome: Outcome}): ReactElement => {
  const {t} = useTranslation();
  switch (outcome.kind) {
    case 'verified': {
      const {shortfall, changes} = outcome;
      const extent = isPartial(shortfall) ? 'partly' : 'verified';
      const verdict = (
        <Banner
          tone="success"
          title={t(`push.outcomes.${extent}.title`)}
          text={t(`push.outcomes.${extent}.text`)}
        />
      );
      return (
        <>
          {!shortfall.gasesLeftOut && verdict}
          <LimitationNotes shortfall={shortfall} />
          {shortfall.gasesLeftOut && verdict}
          <AppText kind="strong">
            {t(changes.length > 0 ? 'push.changed' : 'push.unchanged')}
          </AppText>
          <ChangeList changes={changes} />
        </>
      );
    }
    case 'notSent':
      return (
        <>
          {outcome.shortfall && (
            <LimitationNotes shortfall={outcome.shortfall} />
          )}
          <Banner
            tone={outcome.reason === 'nothingFits' ? 'caution' : 'danger'}
            title={t(
              outcome.reason === 'writeLost'
                ? 'push.outcomes.notApplied'
                : 'push.outcomes.notSent',
            )}
            text={reasonText(t, outcome.reason)}>
            <StoppedAt step={outcome.step} />
            {outcome.reason === 'permissionDenied' && <SystemSettingsButton />}
          </Banner>
          <Findings findings={outcome.blocks ?? []} />
        </>
      );
    case 'refused':
      return (
        <>
          <Banner
            tone="danger"
            title={t('push.outcomes.refused.title')}
            text={
              outcome.refusal === 'range'
                ? t('push.outcomes.refused.range')
                : t('push.outcomes.refused.other', {refusal: outcome.refusal})
            }>
            <StoppedAt step="write" />
          </Banner>
          <AppText kind="strong">{t('push.refusedChanges')}</AppText>
          <ChangeList
            mismatch
            changes={outcome.changes.map(({key, from, to}) => ({
              key,
              from: to,
              to: from,
            }))}
          />
        </>
      );
    case 'mismatch':
      return (
        <>
          <Banner
            tone="danger"
            title={t('push.outcomes.mismatch.title')}
            text={t('push.outcomes.mismatch.text')}>
            <StoppedAt step="verify" />
          </Banner>
          <ChangeList mismatch changes={outcome.differences} />
        </>
      );
    case 'unconfirmed':
      return (
        <Banner
          tone="danger"
          title={t('push.outcomes.unconfirmed.title')}
          text={t('push.outcomes.unconfirmed.text')}>
          <StoppedAt step={outcome.step} />
        </Banner>
      );
  }
};
