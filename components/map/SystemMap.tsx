import {useEffect, useRef, useState, type ReactElement} from 'react';
import {Platform, StyleSheet} from 'react-native';
import MapView, {Marker, type LatLng, type Region} from 'react-native-maps';
import {androidApiKey} from '../../assets/googleMaps.json';
import type {Coordinates} from '../../models';
import {usePalette} from '../../stylesheets';
import {useFormat} from '../format';
import type {MapProps} from './types';
import {boundsOf} from './viewport';

/** Google's map crashes the app when it mounts without a key. */
export const lacksMapKey = Platform.OS === 'android' && androidApiKey === '';

const toLatLng = ({lat, lng}: Coordinates): LatLng => ({
  latitude: lat,
  longitude: lng,
});

const fromLatLng = ({latitude, longitude}: LatLng): Coordinates => ({
  lat: latitude,
  lng: longitude,
});

const regionAround = (points: Coordinates[]): Region => {
  const {centre, latSpan, lngSpan} = boundsOf(points);
  return {
    ...toLatLng(centre),
    // Apple's map throws on a region that passes a pole.
    latitudeDelta: Math.min(latSpan, 2 * (90 - Math.abs(centre.lat))),
    longitudeDelta: lngSpan,
  };
};

export const SystemMap = ({
  pins,
  onPinPress,
  chosen,
  onChoose,
  onCentreChange,
}: MapProps): ReactElement => {
  const {t} = useFormat();
  const palette = usePalette();
  const map = useRef<MapView>(null);
  const framed = chosen ? [chosen] : pins;
  const [initialRegion] = useState(() => regionAround(framed));
  const [ready, setReady] = useState(false);
  const awaitingPins = useRef(framed.length === 0);
  useEffect(() => {
    if (ready && awaitingPins.current && pins.length > 0 && !chosen) {
      awaitingPins.current = false;
      map.current?.animateToRegion(regionAround(pins));
    }
  }, [chosen, pins, ready]);
  return (
    <MapView
      ref={map}
      aria-label={t('map.label')}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      onMapReady={() => setReady(true)}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={region => onCentreChange?.(fromLatLng(region))}
      onPress={({nativeEvent}) => {
        if (nativeEvent.action !== 'marker-press') {
          onChoose?.(fromLatLng(nativeEvent.coordinate));
        }
      }}>
      {pins.map(pin => (
        <Marker
          key={`${pin.kind}/${pin.id}`}
          stopPropagation
          title={pin.title}
          coordinate={toLatLng(pin)}
          pinColor={pin.kind === 'spot' ? palette.brand : palette.caution}
          onPress={() => onPinPress?.(pin)}
        />
      ))}
      {chosen && (
        <Marker coordinate={toLatLng(chosen)} pinColor={palette.danger} />
      )}
    </MapView>
  );
};
