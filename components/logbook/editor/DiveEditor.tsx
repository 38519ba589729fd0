import {useState, type ReactElement} from 'react';
import {privacyLevels} from '../../../models';
import {
  saveDiveEdit,
  selectOwnDive,
  selectUser,
  useAppSelector,
  useCommand,
} from '../../../store';
import {useFormat} from '../../format';
import {
  FormChoice,
  FormField,
  FormScreen,
  useCodecs,
  useEditForm,
  useField,
} from '../../forms';
import type {ScreenProps} from '../../navigation';
import {PlaceField} from '../../places/PlaceField';
import {diveChanges, diveFormOptions} from './diveFields';
import {DiveGases} from './DiveGases';
import {MeasurementFields} from './MeasurementFields';
import {PhotoFields} from './PhotoFields';
import {SiteFields} from './SiteFields';

export const DiveEditor = ({
  route,
  navigation,
}: ScreenProps<'DiveEditor'>): ReactElement => {
  const {t} = useFormat();
  const diveId = route.params?.diveId;
  const user = useAppSelector(selectUser);
  // The form belongs to the dive as it was opened, whatever a sync brings meanwhile.
  const [saved] = useState(
    useAppSelector(state => selectOwnDive(state, diveId)),
  );
  const save = useCommand(saveDiveEdit);
  const form = useEditForm(
    diveFormOptions(t, useCodecs(), useFormat().units, saved),
  );
  const shop = useField(form, 'shopId');

  return (
    <FormScreen
      form={form}
      message={form.errors.date || form.errors.time || form.errors.gases}
      failure={save.failure}
      onSubmit={async submitted => {
        const result = await save.run({
          diveId,
          opened: saved,
          changes: diveChanges(submitted, !saved),
        });
        if (result.ok) {
          form.leave(() =>
            diveId
              ? navigation.goBack()
              : navigation.replace('LoggedDive', {diveId: result.value}),
          );
        }
      }}>
      <MeasurementFields form={form} saved={saved} />
      <SiteFields form={form} />
      <DiveGases form={form} saved={saved} />
      <FormField
        form={form}
        name="buddies"
        label={t('logbook.fields.buddies')}
        hint={t('logbook.editor.buddiesHint')}
        autoCapitalize="words"
      />
      <FormField
        multiline
        form={form}
        name="notes"
        label={t('logbook.fields.notes')}
      />
      {user && (
        <>
          <PhotoFields
            form={form}
            tagged={user.accountType === 'photographer'}
          />
          <PlaceField kind="shop" value={shop.value} onChange={shop.onChange} />
          <FormChoice
            form={form}
            name="privacy"
            label={t('logbook.fields.privacy')}
            values={privacyLevels}
            labelOf={level => t(`logbook.privacy.${level}`)}
          />
        </>
      )}
    </FormScreen>
  );
};
