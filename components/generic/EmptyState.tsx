import type {ReactElement, ReactNode} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import type {IconName} from '../../assets/icons';
import {usePalette} from '../../stylesheets';
import {useFormat} from '../format/useFormat';
import {Icon} from './Icon';
import {AppText} from './AppText';

type Props = {icon: IconName; text: string; children?: ReactNode};

export const EmptyState = ({icon, text, children}: Props): ReactElement => (
  <View style={styles.empty}>
    <Icon name={icon} size={56} color={usePalette().muted} />
    <AppText colour="muted" centred style={styles.text}>
      {text}
    </AppText>
    {children}
  </View>
);

export const Loading = (): ReactElement => {
  const {t} = useFormat();
  return (
    <View style={styles.empty}>
      <ActivityIndicator
        size="large"
        color={usePalette().accent}
        aria-label={t('common.loading')}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  empty: {
    alignItems: 'center',
    gap: 16,
    paddingHorizontal: 24,
    paddingVertical: 40,
  },
  text: {fontSize: 18},
});
