import {useLayoutEffect, useRef, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {maxProfileNameLength, type Profile} from '../../models';
import {deleteProfile, useCommand} from '../../store';
import {useFormat} from '../format';
import {
  Button,
  ConfirmSheet,
  FailureBanner,
  IconButton,
  LinkRow,
  Sheet,
  TextField,
} from '../generic';
import {useAppNavigation} from '../navigation';

type Props = {
  name: string;
  /** The name that it has while none is typed. */
  autoName: string;
  saved: Profile | undefined;
  onRename: (name: string) => void;
  onAction: (action: 'share' | 'simulate' | 'duplicate') => void;
  onDeleted: () => void;
  onClose: () => void;
};

export const ProfileMenu = ({
  name,
  autoName,
  saved,
  onRename,
  onAction,
  onDeleted,
  onClose,
}: Props): ReactElement => {
  const {t} = useFormat();
  const deletion = useCommand(deleteProfile);
  const [deleting, setDeleting] = useState(false);
  if (deleting && saved) {
    return (
      <ConfirmSheet
        title={t('profiles.deleteTitle', {name: name || autoName})}
        text={t('profiles.deleteText')}
        confirmLabel={t('profiles.deleteConfirm')}
        onConfirm={async () => (await deletion.run(saved.id)).ok && onDeleted()}
        onClose={onClose}>
        <FailureBanner failure={deletion.failure} />
      </ConfirmSheet>
    );
  }
  return (
    <Sheet title={t('profiles.menu')} onClose={onClose}>
      <TextField
        label={t('profiles.name')}
        hint={t('profiles.nameHint', {name: autoName})}
        value={name}
        maxLength={maxProfileNameLength}
        returnKeyType="done"
        onChangeText={onRename}
        onSubmitEditing={onClose}
      />
      <View>
        <LinkRow
          icon="share"
          title={t('profiles.share')}
          onPress={() => onAction('share')}
        />
        <LinkRow
          icon="play"
          title={t('profiles.simulate')}
          onPress={() => onAction('simulate')}
        />
        {saved && (
          <LinkRow
            icon="copy"
            title={t('profiles.duplicate')}
            onPress={() => onAction('duplicate')}
          />
        )}
      </View>
      {saved && (
        <Button
          kind="danger"
          icon="trash"
          label={t('common.delete')}
          onPress={() => setDeleting(true)}
        />
      )}
    </Sheet>
  );
};

/** Redrawing the header costs more than all else that a keystroke changes, so it waits for a pause. */
const typingPauseMs = 250;

/** The profile's name and its menu button, in the screen's header. */
export const useProfileHeader = (
  title: string | null,
  onMenu: () => void,
): void => {
  const {t} = useFormat();
  const navigation = useAppNavigation();
  const shown = useRef(false);
  useLayoutEffect(() => {
    const show = (): void =>
      navigation.setOptions({
        ...(title !== null && {title}),
        headerRight: () => (
          <IconButton
            icon="more"
            colour="onBrand"
            label={t('profiles.menu')}
            onPress={onMenu}
          />
        ),
      });
    if (!shown.current) {
      shown.current = true;
      return show();
    }
    const timer = setTimeout(show, typingPauseMs);
    return () => clearTimeout(timer);
  }, [navigation, onMenu, t, title]);
};
