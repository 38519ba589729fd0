import {useState, type ReactElement} from 'react';
import type {FailureCode} from '../../models';
import {failureOf} from '../../store';
import {ConfirmSheet} from '../generic';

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
  const [failure, setFailure] = useState<FailureCode | null>(null);
  const confirm = async (): Promise<void> => {
    const {error} = await send();
    setFailure(failureOf(error));
    if (!error) {
      sheet.onClose();
      onDone?.();
    }
  };
  return <ConfirmSheet {...sheet} failure={failure} onConfirm={confirm} />;
};
