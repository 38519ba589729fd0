import {createContext, type ReactElement, type ReactNode} from 'react';
import type {FailureCode} from '../../models';
import {useFormat} from '../format';
import {Banner, Busy, Button, FailureBanner, Page, useBusy} from '../generic';
import type {Fields, Submitted} from './draft';
import type {EditForm} from './useEditForm';

/** Runs work that the form's button must wait for, such as resizing photos. */
export const BeforeSubmit = createContext((work: () => unknown) => work());

type Props<Of extends Fields> = {
  form: EditForm<Of>;
  /** The form is busy until the promise that this returns has settled. */
  onSubmit: (submitted: Submitted<Of>) => unknown;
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
  failure,
  action,
  message,
  children,
}: Props<Of>): ReactElement => {
  const {t} = useFormat();
  const [preparing, whilePreparing] = useBusy();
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
              busy={preparing || form.saving}
              onPress={() => form.submit(onSubmit)}
            />
          </>
        }>
        <BeforeSubmit value={whilePreparing}>{children}</BeforeSubmit>
        {form.question}
      </Page>
    </Busy>
  );
};
