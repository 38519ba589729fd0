import {useState, type ReactElement} from 'react';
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
  useSendFailure,
} from '../../store';
import {useFormat} from '../format';
import {
  asIs,
  FormChoice,
  FormField,
  FormScreen,
  useCodecs,
  useEditForm,
  useField,
  type ValuesOf,
} from '../forms';
import {ConfirmSheet, Note, Page} from '../generic';
import type {ScreenProps} from '../navigation';
import {PhotoPicker} from '../photos';
import {PlaceField} from '../places/PlaceField';
import {DiveField} from './DiveField';
import {Achievement} from './PostCard';

export const ComposerView = ({
  navigation,
  route: {params},
}: ScreenProps<'Composer'>): ReactElement => {
  const {t} = useFormat();
  const user = useAppSelector(selectUser);
  const isShop = user?.accountType === 'shop';
  const achievement = params?.achievement ?? null;
  const form = useEditForm({
    fields: {
      kind: asIs<PostDraft['kind']>(),
      text: useCodecs().text(postDraftSchema.shape.text),
      photoKeys: asIs<string[]>(),
      diveId: asIs<string | null>(),
      spotId: asIs<string | null>(),
    },
    initial: {
      kind: !params?.spotId ? 'story' : isShop ? 'spot' : 'tip',
      text: '',
      photoKeys: [],
      diveId: params?.diveId ?? null,
      spotId: params?.spotId ?? null,
    },
    check: values => {
      const fault = postFault({...values, achievement});
      return {kind: fault !== null && t(`failure.${fault}`)};
    },
  });
  const photos = useField(form, 'photoKeys');
  const linked = useField(form, 'diveId');
  const spot = useField(form, 'spotId');
  const dive = useAppSelector(
    state => selectDivesById(state)[linked.value ?? ''],
  );
  const publishing = useCommand(publishPost);
  const failure = useSendFailure(publishing.failure);
  const {id} = useDraftId();
  const [asking, setAsking] = useState(false);

  const publish = async (
    typed: ValuesOf<typeof form.fields>,
    makePublic: boolean,
  ): Promise<void> => {
    const ask = dive?.privacy === 'private' && !makePublic;
    setAsking(ask);
    if (!ask) {
      const draft = {...typed, id, achievement, diveId: dive?.id ?? null};
      if ((await publishing.run({draft, makePublic})).ok) {
        form.leave(() => navigation.replace('Post', {postId: id}));
      }
    }
  };

  if (!user) {
    return (
      <Page>
        <Note tone="info" text={t('community.guest')} />
      </Page>
    );
  }
  return (
    <FormScreen
      form={form}
      action={t('community.composer.publish')}
      failure={failure}
      message={form.errors.kind}
      onSubmit={({values}) => publish(values, false)}>
      <FormChoice
        form={form}
        name="kind"
        label={t('community.composer.kind')}
        values={isShop ? ['story', 'tip', 'spot'] : ['story', 'tip']}
        labelOf={kind => t(`community.kind.${kind}`)}
      />
      {achievement ? <Achievement code={achievement} /> : null}
      <FormField
        multiline
        form={form}
        name="text"
        label={t('community.composer.text')}
        hint={t('community.composer.public')}
      />
      <PhotoPicker
        keys={photos.value}
        max={communityLimits.photos}
        onChange={photos.onChange}
      />
      <DiveField dive={dive} onChange={linked.onChange} />
      <PlaceField kind="spot" value={spot.value} onChange={spot.onChange} />
      {asking && (
        <ConfirmSheet
          destructive={false}
          title={t('community.composer.privateTitle')}
          text={t('community.composer.privateText')}
          confirmLabel={t('community.composer.privateConfirm')}
          onConfirm={() => form.submit(({values}) => publish(values, true))}
          onClose={() => setAsking(false)}
        />
      )}
    </FormScreen>
  );
};
