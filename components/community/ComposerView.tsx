import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  communityLimits,
  postDraftSchema,
  postFault,
  type PostDraft,
} from '../../models';
import {
  publishPost,
  selectDivesById,
  selectUser,
  useAppSelector,
  useCommand,
  useDraftId,
} from '../../store';
import {Choice, ConfirmSheet, Note, Page, useLeaveGuard} from '../generic';
import type {ScreenProps} from '../navigation/routes';
import {PhotoPicker} from '../photos';
import {PlaceField} from '../spots/PlaceField';
import {DiveField} from './DiveField';
import {FormPage} from './FormPage';
import {FormText} from './FormText';
import {Achievement} from './PostCard';

type Values = Omit<PostDraft, 'id'>;

export const ComposerView = ({
  navigation,
  route: {params},
}: ScreenProps<'Composer'>): ReactElement => {
  const {t} = useTranslation();
  const user = useAppSelector(selectUser);
  // A spot's page lists updates and tips, and no stories.
  const kindAtSpot = user?.accountType === 'shop' ? 'spot' : 'tip';
  const {control, handleSubmit, watch, setValue, formState} = useForm<Values>({
    defaultValues: {
      kind: params?.spotId ? kindAtSpot : 'story',
      text: '',
      photoKeys: [],
      diveId: params?.diveId ?? null,
      spotId: params?.spotId ?? null,
      achievement: params?.achievement ?? null,
    },
  });
  const {kind, photoKeys, diveId, spotId, achievement} = watch();
  const dive = useAppSelector(state => selectDivesById(state)[diveId ?? '']);
  const {run, busy, failure} = useCommand(publishPost);
  const [resizing, setResizing] = useState(false);
  const {idFor} = useDraftId();
  const {question, leave} = useLeaveGuard(formState.isDirty);
  const [asking, setAsking] = useState(false);
  const edited = {shouldDirty: true};

  const publish = (mayUnveil: boolean) =>
    handleSubmit(async typed => {
      if (postFault(typed)) {
        return;
      }
      const ask = dive?.privacy === 'private' && !mayUnveil;
      setAsking(ask);
      if (!ask) {
        const values = {...typed, diveId: dive?.id ?? null};
        const draft = {...values, id: idFor(values)};
        if ((await run({draft, mayUnveil})).ok) {
          leave(() => navigation.replace('Post', {postId: draft.id}));
        }
      }
    })();

  const kinds: Values['kind'][] =
    user?.accountType === 'shop' ? ['story', 'tip', 'spot'] : ['story', 'tip'];

  if (!user) {
    return (
      <Page>
        <Note tone="info" text={t('community.guest')} />
      </Page>
    );
  }
  return (
    <FormPage
      action={t('community.composer.publish')}
      busy={busy}
      disabled={resizing}
      failure={formState.isSubmitted ? (postFault(watch()) ?? failure) : null}
      formState={formState}
      onSubmit={() => publish(false)}>
      <Choice
        label={t('community.composer.kind')}
        options={kinds.map(value => ({
          value,
          label: t(`community.kind.${value}`),
        }))}
        value={kind}
        onChange={value => setValue('kind', value)}
      />
      {achievement && <Achievement code={achievement} />}
      <FormText
        multiline
        control={control}
        name="text"
        rule={postDraftSchema.shape.text}
        label={t('community.composer.text')}
        hint={t('community.composer.public')}
        editable={!busy}
      />
      <PhotoPicker
        keys={photoKeys}
        max={communityLimits.photos}
        onBusyChange={setResizing}
        onChange={keys => setValue('photoKeys', keys, edited)}
      />
      <DiveField dive={dive} onChange={id => setValue('diveId', id, edited)} />
      <PlaceField
        kind="spot"
        value={spotId}
        onChange={id => setValue('spotId', id, edited)}
      />
      {asking && (
        <ConfirmSheet
          destructive={false}
          title={t('community.composer.privateTitle')}
          text={t('community.composer.privateText')}
          confirmLabel={t('community.composer.privateConfirm')}
          onConfirm={() => publish(true)}
          onClose={() => setAsking(false)}
        />
      )}
      {question}
    </FormPage>
  );
};
