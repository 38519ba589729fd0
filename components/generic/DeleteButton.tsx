import {useState, type ReactElement} from 'react';
import type {FailureCode, Result} from '../../models';
import {useFormat} from '../format/useFormat';
import {Button} from './Button';
import {ConfirmSheet} from './Sheet';

type Props = {
  label: string;
  title: string;
  text: string;
  confirmLabel?: string;
  disabled?: boolean;
  id: string;
  removal: {
    run: (id: string) => Promise<Result<unknown>>;
    failure: FailureCode | null;
  };
  onDeleted: () => void;
};

/** Deletes a record after asking. */
export const DeleteButton = ({
  label,
  title,
  text,
  confirmLabel,
  disabled,
  id,
  removal,
  onDeleted,
}: Props): ReactElement => {
  const {t} = useFormat();
  const [asking, setAsking] = useState(false);
  const confirm = async (): Promise<void> => {
    if ((await removal.run(id)).ok) {
      setAsking(false);
      onDeleted();
    }
  };
  return (
    <>
      <Button
        kind="danger"
        icon="trash"
        label={label}
        disabled={disabled}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title={title}
          text={text}
          confirmLabel={confirmLabel ?? t('common.delete')}
          failure={removal.failure}
          onConfirm={confirm}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
};
