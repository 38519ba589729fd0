import type {ReactElement} from 'react';
import {ticketReplySchema} from '../../models';
import {
  useSendFailure,
  useDraftId,
  useReplyToTicketMutation,
} from '../../store';
import {useFormat} from '../format';
import {FormField, FormScreen, useCodecs, useEditForm} from '../forms';
import type {ScreenProps} from '../navigation';

export const TicketReplyEditor = ({
  navigation,
  route: {params},
}: ScreenProps<'TicketReply'>): ReactElement => {
  const {t} = useFormat();
  const form = useEditForm({
    fields: {message: useCodecs().text(ticketReplySchema.shape.message)},
    initial: {message: undefined},
  });
  const [reply, {error}] = useReplyToTicketMutation();
  const {id} = useDraftId();
  return (
    <FormScreen
      form={form}
      action={t('benefits.sendReply')}
      failure={useSendFailure(error)}
      onSubmit={async ({values}) =>
        !(await reply({...params, ...values, id})).error &&
        form.leave(navigation.goBack)
      }>
      <FormField
        multiline
        form={form}
        name="message"
        label={t('benefits.message')}
      />
    </FormScreen>
  );
};
