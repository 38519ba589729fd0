import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {FailureCode} from '../../models';
import {Button, FailureBanner, Note, Page} from '../generic';

type Props = {
  action: string;
  onSubmit: () => void;
  busy: boolean;
  failure: FailureCode | null;
  formState: {errors: object};
  /** Holds the button, as while photos are being resized. */
  disabled?: boolean;
  children: ReactNode;
};

/** A form whose button stays in view, with whatever stands in its way. */
export const FormPage = ({
  action,
  onSubmit,
  busy,
  failure,
  formState,
  disabled,
  children,
}: Props): ReactElement => {
  const {t} = useTranslation();
  return (
    <Page
      footer={
        <>
          {Object.keys(formState.errors).length > 0 ? (
            <Note tone="danger" text={t('community.checkFields')} />
          ) : (
            <FailureBanner failure={failure} />
          )}
          <Button
            kind="main"
            label={action}
            busy={busy}
            disabled={disabled}
            onPress={onSubmit}
          />
        </>
      }>
      {children}
    </Page>
  );
};
