import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {HeaderHeightContext} from '@react-navigation/elements';
import {NavigationContext} from '@react-navigation/native';
import {
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {gutter, layout, themed} from '../../stylesheets';
import {memoWrapper} from './memoWrapper';
import {ScrollArea} from './ScrollArea';

type Props = {
  children: ReactNode;
  /** Stays in view below the content, and above the keyboard. */
  footer?: ReactNode;
  /** For a list that scrolls by itself: no padding and no scroll view. */
  list?: boolean;
  /** Full-screen blue, as for Welcome. */
  brand?: boolean;
  scrollRef?: Ref<ScrollView>;
};

/** A page that mounts after its screen's transition hears of no end. */
const longestTransitionMs = 700;

const useTransitionEnded = (): boolean => {
  const navigation = useContext(NavigationContext);
  const [ended, setEnded] = useState(false);
  useEffect(() => {
    const end = (): void => setEnded(true);
    const timer = setTimeout(end, longestTransitionMs);
    const stopListening = navigation?.addListener(
      'transitionEnd' as never,
      end,
    );
    return () => {
      clearTimeout(timer);
      stopListening?.();
    };
  }, [navigation]);
  return ended;
};

const PageFrame = ({
  children,
  footer,
  list,
  brand,
  scrollRef,
}: Props): ReactElement => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const headerHeight = useContext(HeaderHeightContext) ?? 0;
  const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const opened = useTransitionEnded();
  const clearance = {
    paddingTop: headerHeight > 0 ? 0 : insets.top,
    paddingBottom: aboveTabs ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.page, brand && styles.brand, clearance]}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={headerHeight}
        style={layout.fill}>
        {list ? (
          <View style={layout.fill}>{children}</View>
        ) : (
          <ScrollArea
            ref={scrollRef}
            opened={opened}
            style={styles.body}
            contentContainerStyle={styles.content}>
            {children}
          </ScrollArea>
        )}
        {footer ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            style={[styles.footer, brand && styles.brandFooter]}
            contentContainerStyle={styles.footerContent}>
            {footer}
          </ScrollView>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
};

/** A screen's ground: it scrolls, and keeps clear of the bars and the keyboard. */
export const Page = memoWrapper(memoWrapper(PageFrame), 'footer');

const useStyles = themed(palette => ({
  page: {flex: 1, backgroundColor: palette.page},
  brand: {backgroundColor: palette.brand},
  // Room for a field, however tall the footer grows.
  body: {flex: 1, minHeight: 90},
  content: {flexGrow: 1, padding: gutter, gap: 16},
  footer: {
    flexGrow: 0,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: palette.hairline,
  },
  footerContent: {gap: 8, paddingHorizontal: gutter, paddingVertical: 10},
  brandFooter: {borderTopWidth: 0},
}));
