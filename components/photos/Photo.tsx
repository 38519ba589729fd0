import {useEffect, useState, type ReactElement} from 'react';
import {
  ActivityIndicator,
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type {FailureCode, Result} from '../../models';
import {locatePhoto, useAppDispatch} from '../../store';
import {layout, radius, themed, usePalette} from '../../stylesheets';
import {useFormat} from '../format';
import {Button, FailureBanner, Icon, AppText} from '../generic';

/** Three fit across the narrowest phone. */
const thumbnailSize = 90;

const passing: FailureCode[] = [
  'offline',
  'serverUnreachable',
  'tooFrequent',
  'photoPending',
];
const retryMs = 5000;

type Located = Result<string> & {photoKey: string};

const usePhoto = (photoKey: string): [Located | null, () => void] => {
  const dispatch = useAppDispatch();
  const [located, setLocated] = useState<Located | null>(null);
  // A list recycles its rows, so the key may change under a loaded photo.
  const current = located?.photoKey === photoKey ? located : null;
  useEffect(() => {
    let wanted = true;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const locate = () =>
      dispatch(locatePhoto(photoKey)).then(
        result => wanted && setLocated({...result, photoKey}),
      );
    if (!current) {
      locate();
    } else if (!current.ok && passing.includes(current.failure)) {
      timer = setTimeout(locate, retryMs);
    }
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [current, dispatch, photoKey]);
  return [current, () => setLocated(null)];
};

type Props = {
  photoKey: string;
  label?: string;
  /** Uncropped on black, with the cause and a retry if it can't be loaded. */
  whole?: boolean;
  /** A square thumbnail unless this gives another size. */
  style?: StyleProp<ViewStyle>;
};

export const Photo = ({photoKey, label, whole, style}: Props): ReactElement => {
  const {t} = useFormat();
  const styles = useStyles();
  const {accent, muted} = usePalette();
  const [located, retry] = usePhoto(photoKey);
  return (
    <View style={[layout.centred, !whole && styles.thumbnail, style]}>
      {!located ? (
        <ActivityIndicator color={accent} aria-label={t('common.loading')} />
      ) : located.ok ? (
        <View
          accessible
          role="img"
          aria-label={label ?? t('photos.photo')}
          style={StyleSheet.absoluteFill}>
          <Image
            source={{uri: located.value}}
            resizeMode={whole ? 'contain' : 'cover'}
            resizeMethod="resize"
            style={StyleSheet.absoluteFill}
          />
        </View>
      ) : whole ? (
        <FailureBanner failure={located.failure}>
          <Button kind="main" label={t('common.retry')} onPress={retry} />
        </FailureBanner>
      ) : (
        <>
          <Icon name="camera" color={muted} />
          <AppText kind="small" centred>
            {t(
              located.failure === 'photoPending'
                ? 'photos.pending'
                : 'photos.missing',
            )}
          </AppText>
        </>
      )}
    </View>
  );
};

const useStyles = themed(palette => ({
  thumbnail: {
    width: thumbnailSize,
    height: thumbnailSize,
    overflow: 'hidden',
    borderRadius: radius.button,
    backgroundColor: palette.panel,
  },
}));
