import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {HeaderHeightContext} from '@react-navigation/elements';
import {useContext, type ReactElement, type ReactNode, type Ref} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {gutter, layout, themed} from '../../stylesheets';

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

/** A screen's ground: it scrolls, and keeps clear of the bars and the keyboard. */
export const Page = ({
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
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
        {footer ? (
          <View style={[styles.footer, brand && styles.brandFooter]}>
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
};

const useStyles = themed(palette => ({
  page: {flex: 1, backgroundColor: palette.page},
  brand: {backgroundColor: palette.brand},
  content: {flexGrow: 1, padding: gutter, gap: 16},
  footer: {
    gap: 8,
    paddingHorizontal: gutter,
    paddingVertical: 10,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: palette.hairline,
  },
  brandFooter: {borderTopWidth: 0},
}));
