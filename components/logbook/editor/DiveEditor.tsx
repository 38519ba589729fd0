import {useState, type ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {diveLimits, privacyLevels, type Dive} from '../../../models';
import {
  saveDiveEdit,
  selectOwnDive,
  selectUser,
  useAppSelector,
  useCommand,
} from '../../../store';
import {SaveFooter} from '../../common/SaveFooter';
import {useDraftForm, useTextBinding} from '../../common/useDraftForm';
import {Choice, Page, TextField, useLeaveGuard} from '../../generic';
import type {ScreenProps} from '../../navigation/routes';
import {ShopTagField} from '../../spots/ShopTagField';
import {draftOfDive, readDiveDraft, type DiveDraft} from './diveDraft';
import {FigureFields} from './FigureFields';
import {GasFields} from './GasFields';
import {PhotoFields} from './PhotoFields';
import {SiteFields} from './SiteFields';
import type {PartProps} from './types';

const StoryFields = ({control}: PartProps): ReactElement => {
  const {t} = useTranslation();
  return (
    <>
      <TextField
        label={t('logbook.fields.buddies')}
        hint={t('logbook.editor.buddiesHint')}
        autoCapitalize="words"
        {...useTextBinding(control, 'buddies')}
      />
      <TextField
        label={t('logbook.fields.notes')}
        multiline
        maxLength={diveLimits.notesLength}
        {...useTextBinding(control, 'notes')}
      />
    </>
  );
};

const SharingFields = ({control}: PartProps): ReactElement => {
  const {t} = useTranslation();
  const {field: privacy} = useController({control, name: 'privacy'});
  const {field: shop} = useController({control, name: 'shopId'});
  return (
    <>
      <ShopTagField value={shop.value} onChange={shop.onChange} />
      <Choice
        label={t('logbook.fields.privacy')}
        options={privacyLevels.map(value => ({
          value,
          label: t(`logbook.privacy.${value}`),
        }))}
        value={privacy.value}
        onChange={privacy.onChange}
      />
    </>
  );
};

export const DiveEditor = ({
  route,
  navigation,
}: ScreenProps<'DiveEditor'>): ReactElement => {
  const diveId = route.params?.diveId;
  const user = useAppSelector(selectUser);
  // The form belongs to the dive as it was opened, whatever a sync brings meanwhile.
  const [saved] = useState(
    useAppSelector(state => selectOwnDive(state, diveId)),
  );
  const [resizing, setResizing] = useState(false);
  const save = useCommand(saveDiveEdit);
  const {control, handleSubmit, formState} = useDraftForm<
    DiveDraft,
    Partial<Dive>
  >(
    wording => draftOfDive(wording, saved),
    (wording, draft, opened) => readDiveDraft(wording, draft, opened, saved),
  );
  const {question, leave} = useLeaveGuard(formState.isDirty);

  const submit = handleSubmit(async changes => {
    const result = await save.run({diveId, changes});
    if (result.ok) {
      leave(() =>
        diveId
          ? navigation.goBack()
          : navigation.replace('LoggedDive', {diveId: result.value}),
      );
    }
  });

  return (
    <Page
      footer={
        <SaveFooter
          errors={formState.errors}
          message={formState.errors.gases?.message}
          failure={save.failure}
          busy={save.busy || resizing}
          onSave={submit}
        />
      }>
      <FigureFields control={control} saved={saved} />
      <SiteFields control={control} />
      <GasFields control={control} saved={saved} />
      <StoryFields control={control} />
      {user && (
        <>
          <PhotoFields
            control={control}
            tagged={user.accountType === 'photographer'}
            onBusyChange={setResizing}
          />
          <SharingFields control={control} />
        </>
      )}
      {question}
    </Page>
  );
};
