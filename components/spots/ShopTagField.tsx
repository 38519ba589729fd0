import type {ReactElement} from 'react';
import {selectUser, useAppSelector} from '../../store';
import {PlaceField} from './PlaceField';

type Props = {value: string | null; onChange: (shopId: string | null) => void};

/** Tags a dive with a shop. Guests have no shops to choose from. */
export const ShopTagField = (props: Props): ReactElement | null =>
  useAppSelector(selectUser) && <PlaceField kind="shop" {...props} />;
