import type {ReactElement} from 'react';
import {View} from 'react-native';
import {communityLimits, spotSchema} from '../../models';
import {
  useSendFailure,
  useAddSpotMutation,
  useDraftId,
  useEditSpotMutation,
} from '../../store';
import {layout} from '../../stylesheets';
import {useFormat} from '../format';
import {
  FormField,
  FormScreen,
  useCodecs,
  useEditForm,
  useField,
} from '../forms';
import type {ScreenProps} from '../navigation';
import {
  flattenPosition,
  positionCodec,
  PositionField,
} from '../places/PositionField';

export const SpotEditor = ({
  navigation,
  route,
}: ScreenProps<'SpotEditor'>): ReactElement => {
  const {t} = useFormat();
  const spot = route.params?.spot;
  const codecs = useCodecs();
  const depth = codecs.depth({min: 0, max: communityLimits.spotDepthM}, 1);
  const form = useEditForm({
    fields: {
      name: codecs.text(spotSchema.shape.name),
      depthMinM: depth,
      depthMaxM: depth,
      description: codecs.text(spotSchema.shape.description),
      position: positionCodec(t),
    },
    initial: {
      name: spot?.name,
      depthMinM: spot?.depthMinM,
      depthMaxM: spot?.depthMaxM,
      description: spot?.description ?? '',
      position: spot && {lat: spot.lat, lng: spot.lng},
    },
    check: ({depthMinM, depthMaxM}) => ({
      depthMaxM: depthMaxM < depthMinM && t('spots.depthOrder'),
    }),
  });
  const [addSpot, adding] = useAddSpotMutation();
  const [editSpot, editing] = useEditSpotMutation();
  const {error} = spot ? editing : adding;
  const {id: draftId} = useDraftId();
  const id = spot?.id ?? draftId;

  return (
    <FormScreen
      form={form}
      failure={useSendFailure(error)}
      onSubmit={async ({values, changes}) => {
        const saved = await (spot
          ? editSpot({...flattenPosition(changes), id})
          : addSpot({...flattenPosition(values), id}));
        if (!saved.error) {
          form.leave(() =>
            spot
              ? navigation.goBack()
              : navigation.replace('Spot', {spotId: id}),
          );
        }
      }}>
      <FormField
        form={form}
        name="name"
        label={t('spots.name')}
        hint={t('spots.public')}
      />
      <View style={layout.columns}>
        <FormField
          form={form}
          name="depthMinM"
          label={t('spots.shallowest')}
          style={layout.column}
        />
        <FormField
          form={form}
          name="depthMaxM"
          label={t('spots.deepest')}
          style={layout.column}
        />
      </View>
      <FormField
        multiline
        form={form}
        name="description"
        label={t('spots.description')}
      />
      <PositionField field={useField(form, 'position')} />
    </FormScreen>
  );
};
