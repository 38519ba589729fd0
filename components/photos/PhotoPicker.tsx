import {useContext, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {pickPhotos, useCommand} from '../../store';
import {layout, radius, themed} from '../../stylesheets';
import {useFormat} from '../format';
import {BeforeSubmit} from '../forms';
import {
  Banner,
  Button,
  FailureBanner,
  IconButton,
  AppText,
  SystemSettingsButton,
  useStableCallback,
} from '../generic';
import {Photo} from './Photo';

type Props = {
  keys: string[];
  onChange: (keys: string[]) => void;
  max: number;
};

/** A form's photos. Those that end up on no dive are deleted a day later. */
export const PhotoPicker = ({keys, onChange, max}: Props): ReactElement => {
  const {t} = useFormat();
  const styles = useStyles();
  const {run, busy, failure} = useCommand(pickPhotos);
  const [warnings, setWarnings] = useState<string[]>([]);
  // The form may change while the photos are resized.
  const append = useStableCallback((added: string[]) =>
    onChange([...keys, ...added]),
  );
  const beforeSubmit = useContext(BeforeSubmit);

  const add = async (): Promise<void> => {
    if (keys.length >= max) {
      setWarnings([t('photos.full', {max})]);
      return;
    }
    setWarnings([]);
    const result = await run(max - keys.length);
    if (!result.ok) {
      return;
    }
    const {keys: added, overLimit, unreadable} = result.value;
    setWarnings([
      ...(overLimit ? [t('photos.overLimit', {max, count: overLimit})] : []),
      ...(unreadable ? [t('photos.unreadable', {count: unreadable})] : []),
    ]);
    if (added.length > 0) {
      append(added);
    }
  };

  const remove = (key: string): void => {
    setWarnings([]);
    onChange(keys.filter(other => other !== key));
  };

  return (
    <View style={styles.picker}>
      <AppText kind="label">
        {t('photos.count', {total: keys.length, max})}
      </AppText>
      {keys.length > 0 && (
        <View style={layout.wrap}>
          {keys.map((key, index) => (
            <View key={key}>
              <Photo
                photoKey={key}
                label={t('photos.numbered', {
                  number: index + 1,
                  total: keys.length,
                })}
              />
              <View style={styles.corner}>
                <View style={styles.disc} />
                <IconButton
                  icon="close"
                  colour="onScrim"
                  label={t('photos.remove', {number: index + 1})}
                  onPress={() => remove(key)}
                />
              </View>
            </View>
          ))}
        </View>
      )}
      {warnings.map(text => (
        <Banner key={text} tone="caution" text={text} />
      ))}
      <FailureBanner failure={failure}>
        {failure === 'photoPermission' && <SystemSettingsButton />}
      </FailureBanner>
      <Button
        icon="camera"
        label={t('photos.add')}
        busy={busy}
        onPress={() => beforeSubmit(add)}
      />
    </View>
  );
};

const useStyles = themed(palette => ({
  picker: {gap: 8},
  corner: {position: 'absolute', top: -4, right: -4},
  disc: {
    position: 'absolute',
    inset: 9,
    opacity: 0.7,
    borderRadius: radius.sheet * 2,
    backgroundColor: palette.scrim,
  },
}));
