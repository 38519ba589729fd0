import {useState, type ReactElement} from 'react';
import {Share, View} from 'react-native';
import {linkToProfile, useAppDispatch} from '../../store';
import {layout} from '../../stylesheets';
import {profileLines, useFormat} from '../format';
import {AppText, Banner, Button, Page, QrCode} from '../generic';
import type {ScreenProps} from '../navigation';
import {writeClipboard} from './clipboard';

export const ShareProfile = ({
  route,
}: ScreenProps<'ShareProfile'>): ReactElement => {
  const format = useFormat();
  const {t} = format;
  const {profile} = route.params;
  const [state, setState] = useState<'copied' | 'failed' | null>(null);
  const dispatch = useAppDispatch();
  const link = dispatch(
    linkToProfile({...profile, name: profile.autoName ? null : profile.name}),
  );
  const lines = profileLines(t, format, profile);
  const message = [profile.name, ...lines, link].join('\n');
  const copy = (): Promise<void> =>
    writeClipboard(message).then(
      () => setState('copied'),
      () => setState('failed'),
    );

  return (
    <Page
      footer={
        <>
          {state && (
            <Banner
              tone={state === 'copied' ? 'success' : 'danger'}
              text={t(`share.${state}`)}
            />
          )}
          <View style={layout.wrap}>
            <Button
              icon="copy"
              label={t('share.copy')}
              onPress={copy}
              style={layout.share}
            />
            {/* A browser with no share sheet refuses, and gets a copy. */}
            <Button
              kind="main"
              icon="share"
              label={t('profiles.share')}
              onPress={() => Share.share({message}).catch(copy)}
              style={layout.share}
            />
          </View>
        </>
      }>
      <AppText kind="heading">{profile.name}</AppText>
      <QrCode text={link} label={t('share.qrCode')} />
      <View style={layout.tight}>
        {lines.map((line, index) => (
          <AppText key={index}>{line}</AppText>
        ))}
      </View>
      <AppText kind="small">{t('share.hint')}</AppText>
    </Page>
  );
};
