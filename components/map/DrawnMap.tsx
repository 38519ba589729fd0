import {useEffect, useMemo, useRef, useState, type ReactElement} from 'react';
import {
  Platform,
  StyleSheet,
  View,
  type GestureResponderEvent,
} from 'react-native';
import {
  layout,
  radius,
  themed,
  touchTarget,
  usePalette,
} from '../../stylesheets';
import {useFormat} from '../format';
import {Icon, Touchable, AppText} from '../generic';
import {BaseMap} from './BaseMap';
import {pinIcons, type MapProps} from './types';
import {
  clampViewport,
  dragged,
  fitViewport,
  clusterPins,
  maxScale,
  minScale,
  toPoint,
  toPosition,
  type Point,
  type Size,
  type Viewport,
} from './viewport';

/** Wide enough for the coast to be seen around a lone pin. */
const openingSpanDegrees = 24;
const tapSlop = 6;
const chosenSize = 32;

const pagePoint = ({nativeEvent}: GestureResponderEvent): Point => ({
  x: nativeEvent.pageX,
  y: nativeEvent.pageY,
});

/** A map that loads no tiles. It is dragged to pan, and zoomed with buttons. */
export const DrawnMap = (props: MapProps): ReactElement => {
  const {t} = useFormat();
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      role="group"
      aria-label={t('map.label')}
      style={useStyles().sea}
      onLayout={event => {
        const {width, height} = event.nativeEvent.layout;
        // A screen that is hidden in a browser measures nothing.
        if (width > 0 && height > 0) {
          setSize({width, height});
        }
      }}>
      {size && <SizedMap {...props} size={size} />}
    </View>
  );
};

const SizedMap = ({
  pins,
  onPinPress,
  chosen,
  onChoose,
  onCentreChange,
  size,
}: MapProps & {size: Size}): ReactElement => {
  const {t} = useFormat();
  const styles = useStyles();
  const palette = usePalette();
  // Until the diver moves it, the view follows the pins as they load.
  const [moved, setMoved] = useState<Viewport | null>(null);
  const view = useMemo(
    () =>
      moved
        ? {...moved, ...size}
        : fitViewport(chosen ? [chosen] : pins, size, openingSpanDegrees),
    [chosen, moved, pins, size],
  );
  useEffect(() => onCentreChange?.(view.centre), [onCentreChange, view]);

  const touch = useRef({start: {x: 0, y: 0}, view, panning: false});
  const pan = (event: GestureResponderEvent): void => {
    const {start} = touch.current;
    const {x, y} = pagePoint(event);
    const by = {x: x - start.x, y: y - start.y};
    touch.current.panning ||= Math.hypot(by.x, by.y) > tapSlop;
    if (touch.current.panning) {
      setMoved(dragged(touch.current.view, by));
    }
  };
  const release = ({nativeEvent}: GestureResponderEvent): void => {
    if (!touch.current.panning && onChoose) {
      const {locationX: x, locationY: y} = nativeEvent;
      setMoved(view);
      onChoose(toPosition(view, {x, y}));
    }
  };

  const chosenAt = chosen && toPoint(view, chosen);
  const chosenInView = chosen && clusterPins(view, [chosen], 0).length > 0;
  const zoom = (factor: number): void =>
    setMoved(
      clampViewport({
        ...view,
        scale: view.scale * factor,
        centre: chosenInView ? chosen : view.centre,
      }),
    );

  return (
    <>
      <BaseMap view={view} />
      <View
        style={styles.touchLayer}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={event => {
          touch.current = {start: pagePoint(event), view, panning: false};
          // Keeps a scroll view from taking the drag on Android.
          return true;
        }}
        onResponderMove={pan}
        onResponderRelease={release}
      />
      {clusterPins(view, pins, touchTarget).map(({x, y, items}) => {
        const [pin] = items;
        const alone = items.length === 1;
        return (
          <Touchable
            key={`${pin.kind}/${pin.id}`}
            aria-label={
              alone ? pin.title : t('map.group', {total: items.length})
            }
            onPress={() =>
              alone
                ? onPinPress?.(pin)
                : setMoved(fitViewport(items, size, 1e-6))
            }
            style={[styles.pin, {left: x, top: y}]}>
            <View
              style={[
                styles.disc,
                alone && pin.kind === 'shop' && styles.shop,
              ]}>
              {alone ? (
                <Icon
                  name={pinIcons[pin.kind]}
                  size={20}
                  color={palette.onBrand}
                />
              ) : (
                <AppText kind="strong" colour="onBrand">
                  {items.length}
                </AppText>
              )}
            </View>
          </Touchable>
        );
      })}
      {chosenAt && (
        <View style={[styles.chosen, {left: chosenAt.x, top: chosenAt.y}]}>
          <Icon name="pin" size={chosenSize} color={palette.danger} filled />
        </View>
      )}
      <View style={styles.zoom}>
        <Touchable
          repeatable
          aria-label={t('map.zoomIn')}
          disabled={view.scale >= maxScale}
          onPress={() => zoom(2.5)}
          style={layout.centred}>
          <Icon name="plus" />
        </Touchable>
        <Touchable
          repeatable
          aria-label={t('map.zoomOut')}
          disabled={view.scale <= minScale(view)}
          onPress={() => zoom(1 / 2.5)}
          style={layout.centred}>
          <View style={styles.minus} />
        </Touchable>
      </View>
    </>
  );
};

const useStyles = themed(palette => ({
  sea: {flex: 1, overflow: 'hidden', backgroundColor: palette.panel},
  touchLayer: {
    position: 'absolute',
    inset: 0,
    ...Platform.select({web: {touchAction: 'none', userSelect: 'none'}}),
  },
  pin: {...layout.centred, position: 'absolute', margin: -touchTarget / 2},
  disc: {
    ...layout.centred,
    minWidth: 34,
    minHeight: 34,
    borderRadius: touchTarget,
    borderWidth: 1.5,
    borderColor: palette.onBrand,
    backgroundColor: palette.brand,
  },
  shop: {borderRadius: radius.button, backgroundColor: palette.brandPale},
  chosen: {
    position: 'absolute',
    pointerEvents: 'none',
    marginLeft: -chosenSize / 2,
    marginTop: (-chosenSize * 22) / 24,
  },
  zoom: {
    position: 'absolute',
    top: 8,
    right: 8,
    borderRadius: radius.button,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.outline,
    backgroundColor: palette.page,
  },
  minus: {width: 16, height: 2, backgroundColor: palette.accent},
}));
