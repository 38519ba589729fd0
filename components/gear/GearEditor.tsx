import {useState, type ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {gearTypes} from '../../diving';
import {gearLimits, type GearItem} from '../../models';
import {
  removeGear,
  saveGearEdit,
  selectGearById,
  useAppSelector,
  useCommand,
} from '../../store';
import {DateField} from '../common/DateField';
import {DeleteButton} from '../common/DeleteButton';
import {SaveFooter} from '../common/SaveFooter';
import {useDraftForm, useTextBinding} from '../common/useDraftForm';
import {useFormat} from '../common/useFormat';
import {Choice, NumberField, Page, TextField, useLeaveGuard} from '../generic';
import type {ScreenProps} from '../navigation/routes';
import {draftOfGear, readGearDraft, type GearDraft} from './gearDraft';

export const GearEditor = ({
  route,
  navigation,
}: ScreenProps<'GearEditor'>): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const gearId = route.params?.gearId;
  const [saved] = useState(
    useAppSelector(state => selectGearById(state)[gearId ?? '']),
  );
  const save = useCommand(saveGearEdit);
  const removal = useCommand(removeGear);
  const {control, handleSubmit, formState} = useDraftForm<
    GearDraft,
    Partial<GearItem>
  >(
    wording => draftOfGear(wording, saved),
    (wording, draft, opened) =>
      readGearDraft(wording, draft, saved ? opened : null),
  );
  const {field: type} = useController({control, name: 'type'});
  const {question, leave} = useLeaveGuard(formState.isDirty);
  const close = (): void => leave(navigation.goBack);
  const submit = handleSubmit(async changes => {
    if ((await save.run({gearId, changes})).ok) {
      close();
    }
  });
  const naming = {autoCorrect: false, maxLength: gearLimits.nameLength};

  return (
    <Page
      footer={
        <SaveFooter
          errors={formState.errors}
          failure={save.failure}
          busy={save.busy}
          onSave={submit}
        />
      }>
      <Choice
        label={t('gear.fields.type')}
        options={gearTypes.map(value => ({
          value,
          label: t(`gear.types.${value}`),
        }))}
        value={type.value}
        onChange={type.onChange}
      />
      <TextField
        label={t('gear.fields.brand')}
        {...naming}
        {...useTextBinding(control, 'brand')}
      />
      <TextField
        label={t('gear.fields.model')}
        {...naming}
        {...useTextBinding(control, 'model')}
      />
      <TextField
        label={t('gear.fields.serial')}
        autoCapitalize="characters"
        {...naming}
        {...useTextBinding(control, 'serial')}
      />
      <DateField
        needsYear
        label={t('gear.fields.purchasedAt')}
        {...useTextBinding(control, 'purchasedAt', ['lastServiceAt'])}
      />
      <NumberField
        label={t('gear.fields.interval')}
        unit={format.unit('months')}
        hint={t('gear.intervalHint')}
        {...useTextBinding(control, 'interval', ['lastServiceAt'])}
      />
      <DateField
        needsYear
        recent
        label={t('gear.fields.lastServiceAt')}
        {...useTextBinding(control, 'lastServiceAt')}
      />
      <TextField
        label={t('gear.fields.notes')}
        multiline
        maxLength={gearLimits.notesLength}
        {...useTextBinding(control, 'notes')}
      />
      {gearId && (
        <DeleteButton
          label={t('gear.delete')}
          title={t('gear.deleteTitle')}
          text={t('gear.deleteText')}
          id={gearId}
          removal={removal}
          onDeleted={close}
        />
      )}
      {question}
    </Page>
  );
};
