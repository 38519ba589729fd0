import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {communityLimits, spotSchema} from '../../models';
import {failureOf, useAddSpotMutation, useDraftId} from '../../store';
import {layout} from '../../stylesheets';
import {
  FormField,
  FormScreen,
  useCodecs,
  useEditForm,
  useField,
} from '../forms';
import type {ScreenProps} from '../navigation';
import {positionCodec, PositionField} from '../places/PositionField';

export const SpotEditor = ({
  navigation,
}: ScreenProps<'SpotEditor'>): ReactElement => {
  const {t} = useTranslation();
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
      name: undefined,
      depthMinM: undefined,
      depthMaxM: undefined,
      description: '',
      position: undefined,
    },
    check: ({depthMinM, depthMaxM}) => ({
      depthMaxM: depthMaxM < depthMinM && t('spots.depthOrder'),
    }),
  });
  const [addSpot, {isLoading, error}] = useAddSpotMutation();
  const {idFor} = useDraftId();

  return (
    <FormScreen
      form={form}
      busy={isLoading}
      failure={failureOf(error)}
      onSubmit={async ({values}) => {
        const {position, ...details} = values;
        const id = idFor(values);
        if (!(await addSpot({...details, ...position, id})).error) {
          form.leave(() => navigation.replace('Spot', {spotId: id}));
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
