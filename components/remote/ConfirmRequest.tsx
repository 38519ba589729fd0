import {useState, type ReactElement} from 'react';
import {useSendFailure} from '../../store';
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
  const [lastError, setLastError] = useState<unknown>();
  const failure = useSendFailure(lastError);
  const confirm = async (): Promise<void> => {
    const {error} = await send();
    setLastError(error);
    if (!error) {
      sheet.onClose();
      onDone?.();
    }
  };
  return <ConfirmSheet {...sheet} failure={failure} onConfirm={confirm} />;
};
