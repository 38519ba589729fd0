import {memo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Profile} from '../../models';
import {deleteProfile, useCommand} from '../../store';
import {layout} from '../../stylesheets';
import {Button, ConfirmSheet, FailureBanner} from '../generic';

type Props = {
  saved: Profile | undefined;
  onPreview: () => void;
  onDuplicate: () => void;
  onDeleted: () => void;
};

export const ProfileActions = memo(
  ({saved, onPreview, onDuplicate, onDeleted}: Props): ReactElement => {
    const {t} = useTranslation();
    const [asking, setAsking] = useState(false);
    const deletion = useCommand(deleteProfile);
    return (
      <View style={layout.stack}>
        <Button icon="search" label={t('push.preview')} onPress={onPreview} />
        {saved && (
          <View style={layout.columns}>
            <Button
              icon="copy"
              label={t('profiles.duplicate')}
              onPress={onDuplicate}
              style={layout.grow}
            />
            <Button
              kind="danger"
              icon="trash"
              label={t('common.delete')}
              onPress={() => setAsking(true)}
              style={layout.grow}
            />
          </View>
        )}
        {saved && asking && (
          <ConfirmSheet
            title={t('profiles.deleteTitle', {name: saved.name})}
            text={t('profiles.deleteText')}
            confirmLabel={t('profiles.deleteConfirm')}
            busy={deletion.busy}
            onConfirm={() =>
              deletion.run(saved.id).then(result => result.ok && onDeleted())
            }
            onClose={() => setAsking(false)}>
            <FailureBanner failure={deletion.failure} />
          </ConfirmSheet>
        )}
      </View>
    );
  },
);
