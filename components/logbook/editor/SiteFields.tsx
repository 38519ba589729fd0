import {useState, type ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {diveLimits, type Coordinates} from '../../../models';
import {layout} from '../../../stylesheets';
import {useTextBinding} from '../../common/useDraftForm';
import {Button, IconButton, Sheet, TextField, Words} from '../../generic';
import {PositionPicker, type Pin} from '../../map';
import {useSpotPins} from '../../spots/useSpotPins';
import {usePositionText} from '../usePositionText';
import type {PartProps} from './types';

type MapProps = {
  position: Coordinates | null;
  onChoose: (position: Coordinates, spot?: Pin) => void;
  onClose: () => void;
};

const SiteMap = ({position, onChoose, onClose}: MapProps): ReactElement => {
  const {t} = useTranslation();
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

/** The site is typed, or picked on the map: anywhere, or one of the community's spots. */
export const SiteFields = ({control}: PartProps): ReactElement => {
  const {t} = useTranslation();
  const positionText = usePositionText();
  const [mapOpen, setMapOpen] = useState(false);
  const name = useTextBinding(control, 'siteName');
  const {field: position} = useController({control, name: 'sitePosition'});
  const {field: spotId} = useController({control, name: 'siteId'});
  const choose = (chosen: Coordinates | null, spot?: Pin): void => {
    position.onChange(chosen);
    spotId.onChange(spot?.id ?? null);
    if (spot) {
      name.onChangeText(spot.title);
    }
  };
  return (
    <View style={layout.tight}>
      <TextField
        label={t('logbook.fields.site')}
        autoCapitalize="words"
        maxLength={diveLimits.nameLength}
        {...name}
        onChangeText={typed => {
          name.onChangeText(typed);
          // Under another name it is no longer the community's spot.
          spotId.onChange(null);
        }}
      />
      {position.value && (
        <View style={layout.row}>
          <Words style={layout.fill}>{positionText(position.value)}</Words>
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
