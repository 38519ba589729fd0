import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  communityLimits,
  ticketDraftSchema,
  type TicketDraft,
} from '../../models';
import {sendTicket, useCommand, useDraftId} from '../../store';
import {FormPage} from '../community/FormPage';
import {FormText} from '../community/FormText';
import {Choice, useLeaveGuard} from '../generic';
import type {ScreenProps} from '../navigation/routes';
import {PhotoPicker} from '../photos';
import {deviceName} from '../devices/deviceName';

export const TicketEditor = ({
  navigation,
  route,
}: ScreenProps<'TicketEditor'>): ReactElement => {
  const {t} = useTranslation();
  const {registrations} = route.params;
  const {control, handleSubmit, watch, setValue, formState} = useForm<
    Omit<TicketDraft, 'id'>
  >({
    defaultValues: {
      deviceId: registrations[0]?.deviceId,
      subject: '',
      message: '',
      photoKeys: [],
    },
  });
  const {run, busy, failure} = useCommand(sendTicket);
  const [resizing, setResizing] = useState(false);
  const {idFor} = useDraftId();
  const {question, leave} = useLeaveGuard(formState.isDirty);
  return (
    <FormPage
      action={t('benefits.send')}
      busy={busy}
      disabled={resizing}
      failure={failure}
      formState={formState}
      onSubmit={handleSubmit(async values => {
        if ((await run({...values, id: idFor(values)})).ok) {
          leave(navigation.goBack);
        }
      })}>
      <Choice
        label={t('benefits.device')}
        options={registrations.map(registration => ({
          value: registration.deviceId,
          label: deviceName(t, registration),
        }))}
        value={watch('deviceId')}
        onChange={deviceId => setValue('deviceId', deviceId)}
      />
      <FormText
        control={control}
        name="subject"
        rule={ticketDraftSchema.shape.subject}
        label={t('benefits.subject')}
      />
      <FormText
        multiline
        control={control}
        name="message"
        rule={ticketDraftSchema.shape.message}
        label={t('benefits.message')}
      />
      <PhotoPicker
        keys={watch('photoKeys')}
        max={communityLimits.photos}
        onBusyChange={setResizing}
        onChange={keys => setValue('photoKeys', keys, {shouldDirty: true})}
      />
      {question}
    </FormPage>
  );
};
