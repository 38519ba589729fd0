import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Profile} from '../../models';
import {deleteProfile, useCommand} from '../../store';
import {layout} from '../../stylesheets';
import {Button, DeleteButton} from '../generic';

type Props = {
  saved: Profile | undefined;
  onPreview: () => void;
  onDuplicate: () => void;
  onDeleted: () => void;
};

export const ProfileActions = memo(
  ({saved, onPreview, onDuplicate, onDeleted}: Props): ReactElement => {
    const {t} = useTranslation();

    const deletion = useCommand(deleteProfile);
    return (
      <View style={layout.stack}>
        <Button icon="search" label={t('push.preview')} onPress={onPreview} />
        {saved && (
          <>
            <Button
              icon="copy"
              label={t('profiles.duplicate')}
              onPress={onDuplicate}
            />
            <DeleteButton
              label={t('common.delete')}
              title={t('profiles.deleteTitle', {name: saved.name})}
              text={t('profiles.deleteText')}
              confirmLabel={t('profiles.deleteConfirm')}
              id={saved.id}
              removal={deletion}
              onDeleted={onDeleted}
            />
          </>
        )}
      </View>
    );
  },
);
