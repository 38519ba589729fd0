import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {FailureCode} from '../../models';
import {layout} from '../../stylesheets';
import {Banner, Button, FailureBanner} from '../generic';

type Props = {
  /** Why the last tap did nothing, while that still holds. */
  obstacle: string | null;
  redWarnings: number;
  failure: FailureCode | null;
  busy: boolean;
  pushing: boolean;
  onSave: () => void;
  onPush: () => void;
};

export const EditorFooter = memo(
  ({
    obstacle,
    redWarnings,
    failure,
    busy,
    pushing,
    onSave,
    onPush,
  }: Props): ReactElement => {
    const {t} = useTranslation();
    return (
      <>
        <FailureBanner failure={failure} />
        {obstacle ? <Banner tone="danger" text={obstacle} /> : null}
        {redWarnings > 0 && (
          <Banner
            tone="danger"
            text={t('profiles.redWarnings', {count: redWarnings})}
          />
        )}
        <View style={layout.columns}>
          <Button
            label={t('common.save')}
            busy={busy}
            onPress={onSave}
            style={layout.grow}
          />
          <Button
            kind="main"
            icon="send"
            label={t('profiles.saveAndPush')}
            disabled={busy || pushing}
            onPress={onPush}
            style={layout.grow}
          />
        </View>
      </>
    );
  },
);
