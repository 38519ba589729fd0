import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  depthToMetres,
  depthUnit,
  maxDepthIn,
  readNumber,
  type NumberRule,
} from '../../diving';
import {communityLimits, spotSchema, type Coordinates} from '../../models';
import {failureOf, useAddSpotMutation, useDraftId} from '../../store';
import {layout} from '../../stylesheets';
import {useFormat} from '../common/useFormat';
import {FormPage} from '../community/FormPage';
import {FormText} from '../community/FormText';
import {useLeaveGuard} from '../generic';
import type {ScreenProps} from '../navigation/routes';
import {PositionField} from './PositionField';

const blank = {
  name: '',
  shallowest: '',
  deepest: '',
  description: '',
  position: null as Coordinates | null,
};

export const SpotEditor = ({
  navigation,
}: ScreenProps<'SpotEditor'>): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const {control, handleSubmit, getValues, formState} = useForm({
    defaultValues: blank,
  });
  const [addSpot, {isLoading, error}] = useAddSpotMutation();
  const {idFor} = useDraftId();
  const {question, leave} = useLeaveGuard(formState.isDirty);

  const rule: NumberRule = {
    unit: depthUnit(format.units),
    min: 0,
    max: maxDepthIn(format.units, communityLimits.spotDepthM),
    decimals: 1,
  };
  const metres = (text: string) =>
    depthToMetres(format.units, readNumber(text, rule).value ?? 0);
  const depthFault = (text: string) =>
    format.typingFault(readNumber(text, rule).fault, rule);
  const orderFault = (deepest: string) =>
    metres(deepest) < metres(getValues('shallowest'))
      ? t('spots.depthOrder')
      : null;
  const depthField = {
    control,
    unit: format.unit(rule.unit),
    keyboardType: 'decimal-pad',
    style: layout.column,
  } as const;

  const save = handleSubmit(
    async ({name, description, position, ...depths}) => {
      const spot = {
        name,
        description,
        ...(position as Coordinates),
        depthMinM: metres(depths.shallowest),
        depthMaxM: metres(depths.deepest),
      };
      const id = idFor(spot);
      if (!(await addSpot({...spot, id})).error) {
        leave(() => navigation.replace('Spot', {spotId: id}));
      }
    },
  );

  return (
    <FormPage
      action={t('common.save')}
      busy={isLoading}
      failure={failureOf(error)}
      formState={formState}
      onSubmit={save}>
      <FormText
        control={control}
        name="name"
        rule={spotSchema.shape.name}
        label={t('spots.name')}
        hint={t('spots.public')}
      />
      <View style={layout.columns}>
        <FormText
          {...depthField}
          name="shallowest"
          rule={depthFault}
          label={t('spots.shallowest')}
        />
        <FormText
          {...depthField}
          name="deepest"
          rule={text => depthFault(text) ?? orderFault(text)}
          label={t('spots.deepest')}
        />
      </View>
      <FormText
        multiline
        control={control}
        name="description"
        rule={spotSchema.shape.description}
        label={t('spots.description')}
      />
      <PositionField control={control} name="position" />
      {question}
    </FormPage>
  );
};
