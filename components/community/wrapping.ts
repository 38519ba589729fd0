import {StyleSheet} from 'react-native';

/** Within `layout.wrap`: shares a line while its words fit, else takes its own. */
export const {sharesLine} = StyleSheet.create({
  sharesLine: {flexGrow: 1, flexShrink: 1, maxWidth: '100%'},
});
