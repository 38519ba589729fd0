import type {ReactElement} from 'react';
import {selectUser, useAppSelector} from '../../store';
import {Words} from '../generic';

export const OwnPage = (): ReactElement => (
  <Words kind="heading">{useAppSelector(selectUser)?.displayName}</Words>
);
