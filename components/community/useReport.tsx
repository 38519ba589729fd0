import {useState, type ReactElement} from 'react';
import {
  reportReasons,
  type ReportReason,
  type ReportTarget,
} from '../../models';
import {useReportMutation, useSendFailure} from '../../store';
import {useFormat} from '../format';
import {Banner, Choice, ConfirmSheet} from '../generic';

type SheetProps = {
  target: ReportTarget;
  onSent: (counted: boolean) => void;
  onClose: () => void;
};

const ReportSheet = ({target, onSent, onClose}: SheetProps): ReactElement => {
  const {t} = useFormat();
  const [reason, setReason] = useState<ReportReason>('other');
  const [report, {error}] = useReportMutation();
  return (
    <ConfirmSheet
      title={t(`community.report.${target.kind}`)}
      text={t(
        `community.report.${target.kind === 'post' ? 'hides' : 'reviewed'}`,
      )}
      confirmLabel={t('community.report.send')}
      failure={useSendFailure(error)}
      onConfirm={async () => {
        const {data} = await report({...target, reason});
        if (data) {
          onSent(data.counted);
        }
      }}
      onClose={onClose}>
      <Choice
        label={t('community.report.reason')}
        options={reportReasons.map(value => ({
          value,
          label: t(`community.report.reasons.${value}`),
        }))}
        value={reason}
        onChange={setReason}
      />
    </ConfirmSheet>
  );
};

type Report = {
  open: () => void;
  /** Render this: the question, and then what came of it. */
  view: ReactElement | null;
};

export const useReport = (target: ReportTarget): Report => {
  const {t} = useFormat();
  const [step, setStep] = useState<'asking' | 'sent' | 'repeated' | null>(null);
  return {
    open: () => setStep('asking'),
    view:
      step === 'asking' ? (
        <ReportSheet
          target={target}
          onSent={counted => setStep(counted ? 'sent' : 'repeated')}
          onClose={() => setStep(null)}
        />
      ) : (
        step && (
          <Banner
            tone={step === 'sent' ? 'success' : 'caution'}
            text={t(`community.report.${step}`)}
          />
        )
      ),
  };
};
