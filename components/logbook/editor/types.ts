import type {Control} from 'react-hook-form';
import type {Dive} from '../../../models';
import type {DiveDraft} from './diveDraft';

export type PartProps = {control: Control<DiveDraft, unknown, Partial<Dive>>};
