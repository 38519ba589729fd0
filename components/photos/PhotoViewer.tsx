import {useRef, useState, type ReactElement} from 'react';
import {
  Modal,
  StatusBar,
  View,
  type LayoutRectangle,
  type NativeScrollEvent,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SwiperFlatList} from 'react-native-swiper-flatlist';
import {layout, themed} from '../../stylesheets';
import {useFormat} from '../format';
import {IconButton, AppText} from '../generic';
import {Photo} from './Photo';

type Props = {
  keys: string[];
  startIndex: number;
  onClose: () => void;
  captionOf?: (photoKey: string) => string | undefined;
};

/** Full screen, one photo a page. */
export const PhotoViewer = ({
  keys,
  startIndex,
  onClose,
  captionOf,
}: Props): ReactElement => {
  const {t} = useFormat();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const swiper = useRef<SwiperFlatList>(null);
  const [index, setIndex] = useState(startIndex);
  const [page, setPage] = useState<LayoutRectangle | null>(null);
  const nameOf = (at: number): string =>
    t('photos.numbered', {number: at + 1, total: keys.length});
  const turnTo = (at: number): void => {
    setIndex(at);
    swiper.current?.scrollToIndex({index: at, animated: false});
  };
  const caption = captionOf?.(keys[index] ?? '');
  const clearance = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <Modal
      aria-label={nameOf(index)}
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}>
      <StatusBar barStyle="light-content" />
      <View style={[styles.screen, clearance]}>
        <View style={styles.close}>
          <IconButton
            icon="close"
            colour="onScrim"
            label={t('common.close')}
            onPress={onClose}
          />
        </View>
        <View
          style={layout.fill}
          onLayout={event => setPage(event.nativeEvent.layout)}>
          {page && (
            <SwiperFlatList
              key={page.width}
              ref={swiper}
              tabIndex={0}
              data={keys}
              index={index}
              windowSize={3}
              getItemLayout={(_, at) => ({
                index: at,
                length: page.width,
                offset: page.width * at,
              })}
              // The library's own index events don't fire in a browser.
              onScroll={({nativeEvent}) =>
                setIndex(pageInView(nativeEvent, page.width, keys.length))
              }
              renderItem={({item, index: at}) => (
                <Photo
                  whole
                  photoKey={item}
                  label={nameOf(at)}
                  style={{width: page.width, height: page.height}}
                />
              )}
            />
          )}
        </View>
        {caption ? (
          <AppText colour="onScrim" centred style={layout.padded}>
            {caption}
          </AppText>
        ) : null}
        <View style={layout.row}>
          <IconButton
            repeatable
            icon="back"
            colour="onScrim"
            label={t('photos.previous')}
            disabled={index === 0}
            onPress={() => turnTo(index - 1)}
          />
          <AppText colour="onScrim" centred style={layout.fill}>
            {nameOf(index)}
          </AppText>
          <IconButton
            repeatable
            icon="next"
            colour="onScrim"
            label={t('photos.next')}
            disabled={index === keys.length - 1}
            onPress={() => turnTo(index + 1)}
          />
        </View>
      </View>
    </Modal>
  );
};

const pageInView = (
  {contentOffset}: NativeScrollEvent,
  pageWidth: number,
  pages: number,
): number =>
  Math.max(0, Math.min(pages - 1, Math.round(contentOffset.x / pageWidth)));

const useStyles = themed(palette => ({
  screen: {flex: 1, backgroundColor: palette.scrim},
  close: {alignItems: 'flex-end'},
}));
