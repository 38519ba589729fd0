import type {ReactElement} from 'react';
import {View} from 'react-native';
import {radius, themed} from '../../stylesheets';
import {AppText} from './AppText';

type Props = {text: string; tone?: 'brand' | 'success' | 'caution' | 'danger'};

/** A count or a badge. */
export const Pill = ({text, tone = 'brand'}: Props): ReactElement => {
  const styles = useStyles();
  return (
    <View style={[styles.pill, styles[tone]]}>
      <AppText
        kind="small"
        colour={tone === 'brand' ? 'onBrand' : tone}
        style={styles.text}>
        {text}
      </AppText>
    </View>
  );
};

const useStyles = themed(palette => ({
  pill: {
    alignSelf: 'flex-start',
    flexShrink: 1,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: radius.sheet,
  },
  text: {fontWeight: '600'},
  brand: {backgroundColor: palette.brand},
  success: {backgroundColor: palette.successBanner},
  caution: {backgroundColor: palette.cautionBanner},
  danger: {backgroundColor: palette.dangerBanner},
}));
