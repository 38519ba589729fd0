import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {reportReasons, type ReportReason} from '../../models';
import {failureOf, useReportMutation} from '../../store';
import {Choice, ConfirmSheet, FailureBanner} from '../generic';

type Props = {postId: string; onSent: () => void; onClose: () => void};

export const ReportSheet = ({postId, onSent, onClose}: Props): ReactElement => {
  const {t} = useTranslation();
  const [reason, setReason] = useState<ReportReason>('other');
  const [report, {isLoading, error}] = useReportMutation();
  return (
    <ConfirmSheet
      title={t('community.report.title')}
      text={t('community.report.text')}
      confirmLabel={t('community.report.send')}
      busy={isLoading}
      onConfirm={async () => {
        if (!(await report({postId, reason})).error) {
          onSent();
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
      <FailureBanner failure={failureOf(error)} />
    </ConfirmSheet>
  );
};
