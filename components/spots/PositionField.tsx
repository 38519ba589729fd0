import type {ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Coordinates} from '../../models';
import {layout} from '../../stylesheets';
import {Banner, Words} from '../generic';
import {PositionPicker} from '../map';
import {useSpotPins} from './useSpotPins';

type Props<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPathByValue<Values, Coordinates | null>;
};

export const PositionField = <Values extends FieldValues>(
  props: Props<Values>,
): ReactElement => {
  const {t} = useTranslation();
  const {field, fieldState} = useController({
    ...props,
    rules: {required: true},
  });
  return (
    <View style={layout.tight}>
      <Words kind="label">{t('spots.position')}</Words>
      {fieldState.error && (
        <Banner tone="danger" text={t('spots.positionNeeded')} />
      )}
      <PositionPicker
        value={field.value}
        onChange={field.onChange}
        pins={useSpotPins()}
      />
    </View>
  );
};
