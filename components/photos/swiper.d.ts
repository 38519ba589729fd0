// Stands in for the library's own source, which fails a strict type check.
import type {ReactElement, Ref} from 'react';
import type {FlatListProps} from 'react-native';

export type SwiperFlatList = {
  scrollToIndex: (to: {index: number; animated?: boolean}) => void;
};

export const SwiperFlatList: <Item>(
  props: FlatListProps<Item> & {index?: number; ref?: Ref<SwiperFlatList>},
) => ReactElement;
