import {useState, type ReactElement} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {useFormat} from '../format';
import {OneModal, Touchable} from '../generic';
import {Photo} from './Photo';
import {PhotoViewer} from './PhotoViewer';

type Props = {
  keys: string[];
  /** Shown below the full-screen photo. */
  captionOf?: (photoKey: string) => string | undefined;
};

/** A row of thumbnails, which loads those near the screen. A tap opens one. */
export const PhotoStrip = ({keys, captionOf}: Props): ReactElement | null => {
  const {t} = useFormat();
  const [openKey, setOpenKey] = useState<string | null>(null);
  if (keys.length === 0) {
    return null;
  }
  return (
    <>
      <FlatList
        horizontal
        data={keys}
        keyExtractor={key => key}
        initialNumToRender={4}
        windowSize={3}
        style={styles.strip}
        contentContainerStyle={styles.content}
        renderItem={({item, index}) => (
          <Touchable
            aria-label={t('photos.numbered', {
              number: index + 1,
              total: keys.length,
            })}
            onPress={() => setOpenKey(item)}>
            <Photo photoKey={item} />
          </Touchable>
        )}
      />
      {openKey && keys.includes(openKey) && (
        <OneModal>
          <PhotoViewer
            keys={keys}
            startIndex={keys.indexOf(openKey)}
            captionOf={captionOf}
            onClose={() => setOpenKey(null)}
          />
        </OneModal>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  strip: {flexGrow: 0, flexShrink: 0},
  content: {gap: 8},
});
