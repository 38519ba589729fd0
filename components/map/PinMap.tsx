import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../../stylesheets';
import {useFormat} from '../format';
import {Banner, LinkRow} from '../generic';
import {lacksMapKey, SystemMap} from './SystemMap';
import {pinIcons, type Pin} from './types';

type Props = {pins: Pin[]; onPinPress: (pin: Pin) => void};

/** Fills its parent. */
export const PinMap = ({pins, onPinPress}: Props): ReactElement => {
  const {t} = useFormat();
  return (
    <View style={styles.frame}>
      {lacksMapKey ? (
        <FlashList
          data={pins}
          contentContainerStyle={layout.padded}
          ListHeaderComponent={<Banner tone="info" text={t('map.listOnly')} />}
          renderItem={({item}) => (
            <LinkRow
              icon={pinIcons[item.kind]}
              title={item.title}
              onPress={() => onPinPress(item)}
            />
          )}
        />
      ) : (
        <SystemMap pins={pins} onPinPress={onPinPress} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({frame: {flex: 1, minHeight: 240}});
