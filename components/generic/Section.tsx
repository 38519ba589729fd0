import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';

type Props = {title: string; children: ReactNode};

export const Section = ({title, children}: Props): ReactElement => (
  <View style={styles.section}>
    <AppText kind="section">{title}</AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({section: {gap: 10}});
