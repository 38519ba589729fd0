import {getContext, type SagaGenerator} from 'typed-redux-saga';
import type {Services} from '../../models';

export const getServices = (): SagaGenerator<Services> =>
  getContext<Services>('services');
