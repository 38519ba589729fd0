import {
  useEffect,
  useState,
  type ComponentProps,
  type ReactElement,
} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';
import {AppText} from './AppText';

const typingPauseMs = 600;

/** iOS has no live regions, so VoiceOver is told outright. */
export const useAnnouncement = (text: string | null): void =>
  useEffect(() => {
    if (text && Platform.OS === 'ios') {
      const timer = setTimeout(
        () =>
          AccessibilityInfo.announceForAccessibilityWithOptions(text, {
            queue: true,
          }),
        typingPauseMs,
      );
      return () => clearTimeout(timer);
    }
  }, [text]);

type Props = Omit<ComponentProps<typeof AppText>, 'children'> & {
  children: string;
};

/** Text that screen readers announce when it changes. On a phone, Text ignores `aria-live`. */
export const LiveText = (props: Props): ReactElement => {
  const [first] = useState(props.children);
  const [changed, setChanged] = useState(false);
  if (!changed && props.children !== first) {
    setChanged(true);
  }
  useAnnouncement(changed ? props.children : null);
  return (
    <AppText
      {...props}
      {...(Platform.OS === 'web'
        ? {'aria-live': 'polite'}
        : {accessibilityLiveRegion: 'polite'})}
    />
  );
};
