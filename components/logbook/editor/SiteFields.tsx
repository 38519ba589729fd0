import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import type {Coordinates} from '../../../models';
import {layout} from '../../../stylesheets';
import {useFormat} from '../../format';
import {useField, useTextField} from '../../forms';
import {AppText, Button, IconButton, Sheet, TextField} from '../../generic';
import {PositionPicker, type Pin} from '../../map';
import {useDegrees} from '../../map/useDegrees';
import {useSpotPins} from '../../places/useSpotPins';
import type {DiveFormProps} from './diveFields';

type MapProps = {
  position: Coordinates | null;
  onChoose: (position: Coordinates, spot?: Pin) => void;
  onClose: () => void;
};

const SiteMap = ({position, onChoose, onClose}: MapProps): ReactElement => {
  const {t} = useFormat();
  return (
    <Sheet
      title={t('logbook.editor.pickOnMap')}
      onClose={onClose}
      footer={
        <Button kind="main" label={t('common.done')} onPress={onClose} />
      }>
      <PositionPicker
        value={position}
        pins={useSpotPins()}
        onChange={onChoose}
        onPinPress={pin => {
          onChoose({lat: pin.lat, lng: pin.lng}, pin);
          onClose();
        }}
      />
    </Sheet>
  );
};

/** The site is typed, or picked on the map: anywhere, or one of the community's spots, which stays linked until it is removed. */
export const SiteFields = ({form}: DiveFormProps): ReactElement => {
  const {t} = useFormat();
  const positionText = useDegrees().position;
  const [mapOpen, setMapOpen] = useState(false);
  const name = useTextField(form, 'siteName');
  const position = useField(form, 'sitePosition');
  const spotId = useField(form, 'siteId');
  const spotName = useSpotPins().find(pin => pin.id === spotId.value)?.title;
  const choose = (chosen: Coordinates | null, spot?: Pin): void => {
    position.onChange(chosen);
    if (spot) {
      spotId.onChange(spot.id);
      name.onChangeText(spot.title);
    }
  };
  return (
    <View style={layout.tight}>
      <TextField
        label={t('logbook.fields.site')}
        autoCapitalize="words"
        {...name}
      />
      {spotId.value && (
        <View style={layout.row}>
          <AppText style={layout.fill}>
            {spotName
              ? t('logbook.editor.linkedTo', {spot: spotName})
              : t('logbook.editor.linked')}
          </AppText>
          <IconButton
            icon="close"
            label={t('logbook.editor.unlink')}
            onPress={() => spotId.onChange(null)}
          />
        </View>
      )}
      {position.value && (
        <View style={layout.row}>
          <AppText style={layout.fill}>{positionText(position.value)}</AppText>
          <IconButton
            icon="close"
            label={t('logbook.editor.removePosition')}
            onPress={() => choose(null)}
          />
        </View>
      )}
      <Button
        icon="pin"
        label={t('logbook.editor.pickOnMap')}
        onPress={() => setMapOpen(true)}
      />
      {mapOpen && (
        <SiteMap
          position={position.value}
          onChoose={choose}
          onClose={() => setMapOpen(false)}
        />
      )}
    </View>
  );
};
