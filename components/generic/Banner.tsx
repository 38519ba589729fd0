import {memo, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import type {FailureCode} from '../../models';
import {layout, radius, themed, usePalette} from '../../stylesheets';
import {useFormat} from '../format/useFormat';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {useAnnouncement} from './LiveText';

export type Tone = 'info' | 'success' | 'caution' | 'danger';

type NoteProps = {tone: Tone; text: string; strong?: boolean};

const IconAndText = ({tone, text, strong}: NoteProps): ReactElement => {
  const colour = tone === 'info' ? 'accent' : tone;
  return (
    <>
      <Icon name={tone} size={strong ? 20 : 18} color={usePalette()[colour]} />
      <AppText
        kind={strong ? 'strong' : 'small'}
        colour={colour}
        style={layout.fill}>
        {text}
      </AppText>
    </>
  );
};

/** One line with an icon, so that it never rests on colour alone. */
export const Note = memo((props: NoteProps): ReactElement => (
  <View style={useStyles().note}>
    <IconAndText {...props} />
  </View>
));

type BannerProps = {
  tone: Tone;
  text: string;
  title?: string;
  children?: ReactNode;
};

/** A tinted message. All but `info` are announced. */
export const Banner = memo(
  ({tone, text, title, children}: BannerProps): ReactElement => {
    const styles = useStyles();
    const textOnly = !title && !children;
    const announced = tone !== 'info';
    useAnnouncement(
      announced ? [title, text].filter(Boolean).join('. ') : null,
    );
    return (
      <View
        role={tone === 'danger' ? 'alert' : undefined}
        aria-live={announced ? 'polite' : undefined}
        style={[styles.banner, styles[tone], textOnly && styles.note]}>
        {textOnly ? (
          <IconAndText tone={tone} text={text} />
        ) : (
          <Note tone={tone} text={title ?? text} strong={Boolean(title)} />
        )}
        {title ? <AppText>{text}</AppText> : null}
        {children}
      </View>
    );
  },
);

type FailureProps = {
  failure: FailureCode | null | undefined;
  children?: ReactNode;
};

export const FailureBanner = ({
  failure,
  children,
}: FailureProps): ReactElement | null => {
  const {t} = useFormat();
  return failure ? (
    <Banner tone="danger" text={t(`failure.${failure}`)}>
      {children}
    </Banner>
  ) : null;
};

const useStyles = themed(palette => ({
  note: {flexDirection: 'row', alignItems: 'flex-start', gap: 6},
  banner: {gap: 8, padding: 10, borderRadius: radius.button},
  info: {backgroundColor: palette.panel},
  success: {backgroundColor: palette.successBanner},
  caution: {backgroundColor: palette.cautionBanner},
  danger: {backgroundColor: palette.dangerBanner},
}));
