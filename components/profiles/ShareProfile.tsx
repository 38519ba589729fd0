import {profileLink} from '../../store';
import type {TFunction} from 'i18next';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Share, View} from 'react-native';
import {gasBand, mixOf, withFill} from '../../diving';
import type {ProfileContent} from '../../models';
import {layout} from '../../stylesheets';
import {limitTexts, slotText, useFormat, type Format} from '../format';
import {AppText, Banner, Button, Page, QrCode} from '../generic';
import type {ScreenProps} from '../navigation';
import {writeClipboard} from './clipboard';

/** The gases in words, for a reader who doesn't have the app. */
const gasLines = (
  t: TFunction,
  format: Format,
  {gases, values}: ProfileContent,
): string[] =>
  gases.map(gas => {
    // The link leaves the analysis out, so the words do too.
    const plain = withFill(gas, mixOf(gas));
    return slotText(t, format, {
      ...plain,
      mod: gasBand(plain, gases, values).exactModM,
    });
  });

export const ShareProfile = ({
  route,
}: ScreenProps<'ShareProfile'>): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const {profile} = route.params;
  const [state, setState] = useState<'copied' | 'failed' | null>(null);
  const link = profileLink({
    ...profile,
    name: profile.autoName ? null : profile.name,
  });
  const hasGases = profile.gases.length > 0;
  const lines = [
    ...gasLines(t, format, profile),
    [
      hasGases &&
        t('common.labelled', {
          label: t('profiles.plannedDepth'),
          text: format.depth(profile.plannedDepthM),
        }),
      ...Object.values(limitTexts(t, format, profile.values)),
    ]
      .filter(Boolean)
      .join(' · '),
  ].filter(Boolean);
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
