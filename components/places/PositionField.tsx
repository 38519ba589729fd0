import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Coordinates} from '../../models';
import {layout} from '../../stylesheets';
import {useFormat} from '../format';
import type {Codec, FieldHandle} from '../forms';
import {AppText, Banner} from '../generic';
import {PositionPicker} from '../map';
import {useSpotPins} from './useSpotPins';

/** A required field starts empty. */
type PositionDraft = Coordinates | '';

export const positionCodec = (
  t: TFunction,
): Codec<Coordinates, PositionDraft> => ({
  show: position => position,
  read: value => (value ? {value} : {error: t('spots.positionNeeded')}),
});

/** A form holds the position as one field, and the server as `lat` and `lng`. */
export const flattenPosition = <Values extends {position?: Coordinates}>({
  position,
  ...rest
}: Values): Omit<Values, 'position'> &
  (Values extends {position: Coordinates}
    ? Coordinates
    : Partial<Coordinates>) => ({...rest, ...position}) as never;

export const PositionField = ({
  field,
}: {
  field: FieldHandle<PositionDraft>;
}): ReactElement => {
  const {t} = useFormat();
  return (
    <View style={layout.tight}>
      <AppText kind="label">{t('spots.position')}</AppText>
      {field.error ? <Banner tone="danger" text={field.error} /> : null}
      <PositionPicker
        value={field.value || null}
        onChange={field.onChange}
        pins={useSpotPins()}
      />
    </View>
  );
};
