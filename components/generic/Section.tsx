import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Words} from './Words';

type Props = {title: string; children: ReactNode};

export const Section = ({title, children}: Props): ReactElement => (
  <View style={styles.section}>
    <Words kind="section">{title}</Words>
    {children}
  </View>
);

const styles = StyleSheet.create({section: {gap: 10}});
