import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {FailureCode} from '../../models';
import {Banner, Busy, Button, FailureBanner, Page} from '../generic';
import type {Fields, Submitted} from './draft';
import type {EditForm} from './useEditForm';

type Props<Of extends Fields> = {
  form: EditForm<Of>;
  /** The form is busy until the promise that this returns has settled. */
  onSubmit: (submitted: Submitted<Of>) => unknown;
  /** Holds back the button, as while photos are resized. */
  busy?: boolean;
  failure: FailureCode | null;
  /** The button's label, if not Save. */
  action?: string;
  /** Replaces the usual message, for a fault whose field takes no focus. */
  message?: string | false;
  children: ReactNode;
};

/** A form whose button stays in view, below the reason why the last try saved nothing. */
export const FormScreen = <Of extends Fields>({
  form,
  onSubmit,
  busy,
  failure,
  action,
  message,
  children,
}: Props<Of>): ReactElement => {
  const {t} = useTranslation();
  return (
    <Busy value={form.saving}>
      <Page
        footer={
          <>
            {Object.keys(form.errors).length > 0 ? (
              <Banner tone="danger" text={message || t('forms.notSaved')} />
            ) : (
              <FailureBanner failure={failure} />
            )}
            <Button
              kind="main"
              label={action ?? t('common.save')}
              busy={busy || form.saving}
              onPress={() => form.submit(onSubmit)}
            />
          </>
        }>
        {children}
        {form.question}
      </Page>
    </Busy>
  );
};
