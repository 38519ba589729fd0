import {type ReactElement} from 'react';
import {communityLimits, ticketDraftSchema} from '../../models';
import {sendTicket, useCommand, useDraftId, useSendFailure} from '../../store';
import {deviceName, useFormat} from '../format';
import {
  asIs,
  FormField,
  FormScreen,
  useCodecs,
  useEditForm,
  useField,
} from '../forms';
import {Choice} from '../generic';
import type {ScreenProps} from '../navigation';
import {PhotoPicker} from '../photos';

export const TicketEditor = ({
  navigation,
  route,
}: ScreenProps<'TicketEditor'>): ReactElement => {
  const {t} = useFormat();
  const codecs = useCodecs();
  const {registrations} = route.params;
  const form = useEditForm({
    fields: {
      deviceId: asIs<string>(),
      subject: codecs.text(ticketDraftSchema.shape.subject),
      message: codecs.text(ticketDraftSchema.shape.message),
      photoKeys: asIs<string[]>(),
    },
    initial: {
      deviceId: registrations[0]?.deviceId,
      subject: undefined,
      message: undefined,
      photoKeys: [],
    },
  });
  const device = useField(form, 'deviceId');
  const photos = useField(form, 'photoKeys');
  const {run, failure} = useCommand(sendTicket);
  const {id} = useDraftId();

  return (
    <FormScreen
      form={form}
      action={t('benefits.send')}
      failure={useSendFailure(failure)}
      onSubmit={async ({values}) =>
        (await run({...values, id})).ok && form.leave(navigation.goBack)
      }>
      <Choice
        label={t('benefits.device')}
        options={registrations.map(registration => ({
          value: registration.deviceId,
          label: deviceName(t, registration),
        }))}
        value={device.value}
        onChange={device.onChange}
      />
      <FormField form={form} name="subject" label={t('benefits.subject')} />
      <FormField
        multiline
        form={form}
        name="message"
        label={t('benefits.message')}
      />
      <PhotoPicker
        keys={photos.value}
        max={communityLimits.photos}
        onChange={photos.onChange}
      />
    </FormScreen>
  );
};
