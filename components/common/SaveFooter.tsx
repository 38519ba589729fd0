import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {FailureCode} from '../../models';
import {Banner, Button, FailureBanner} from '../generic';

type Props = {
  /** The form's messages, by field. */
  errors: object;
  /** Said in place of the usual words, for a fault that takes no focus. */
  message?: string;
  failure: FailureCode | null;
  busy: boolean;
  onSave: () => void;
};

/** A form's Save button, below the reason why the last try saved nothing. */
export const SaveFooter = ({
  errors,
  message,
  failure,
  busy,
  onSave,
}: Props): ReactElement => {
  const {t} = useTranslation();
  return (
    <>
      {Object.keys(errors).length > 0 ? (
        <Banner tone="danger" text={message ?? t('logbook.notSaved')} />
      ) : (
        <FailureBanner failure={failure} />
      )}
      <Button
        kind="main"
        label={t('common.save')}
        busy={busy}
        onPress={onSave}
      />
    </>
  );
};
