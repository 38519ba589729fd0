import {useState, type ReactElement} from 'react';
import type {FailureCode} from '../../models';
import {failureOf} from '../../store';
import {ConfirmSheet, FailureBanner} from '../generic';

type Props = {
  title: string;
  text: string;
  confirmLabel: string;
  send: () => Promise<{error?: unknown}>;
  onDone?: () => void;
  onClose: () => void;
};

/** Asks before a mutation, and stays open with the reason if it fails. */
export const ConfirmRequest = ({
  send,
  onDone,
  ...sheet
}: Props): ReactElement => {
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<FailureCode | null>(null);
  const confirm = async (): Promise<void> => {
    setBusy(true);
    const {error} = await send();
    setBusy(false);
    setFailure(failureOf(error));
    if (!error) {
      sheet.onClose();
      onDone?.();
    }
  };
  return (
    <ConfirmSheet {...sheet} busy={busy} onConfirm={confirm}>
      <FailureBanner failure={failure} />
    </ConfirmSheet>
  );
};
