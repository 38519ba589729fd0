import type {ReactElement} from 'react';
import {deviceSchema, type Device} from '../../models';
import {renameComputer, useCommand} from '../../store';
import {useFormat} from '../format';
import {FormField, useCodecs, useEditForm} from '../forms';
import {Button, FailureBanner, Sheet} from '../generic';

export const NicknameSheet = ({
  device,
  onClose,
}: {
  device: Device;
  onClose: () => void;
}): ReactElement => {
  const {t} = useFormat();
  const {run, busy, failure} = useCommand(renameComputer);
  const form = useEditForm({
    asksBeforeLeaving: false,
    fields: {nickname: useCodecs().text(deviceSchema.shape.nickname.unwrap())},
    initial: {nickname: device.nickname ?? ''},
  });
  const save = () =>
    form.submit(
      async ({values}) =>
        (await run({deviceId: device.id, ...values})).ok && onClose(),
    );
  return (
    <Sheet
      title={t('devices.nickname')}
      busy={busy}
      onClose={onClose}
      footer={
        <Button
          kind="main"
          label={t('common.save')}
          busy={busy}
          onPress={save}
        />
      }>
      <FormField
        autoFocus
        form={form}
        name="nickname"
        label={t('devices.nickname')}
        hint={t('devices.nicknameHint')}
        onSubmitEditing={save}
      />
      <FailureBanner failure={failure} />
    </Sheet>
  );
};
