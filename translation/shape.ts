import type {en} from './resources/en';
import type {AnyWording} from './wording';

/** Exactly the English keys. */
export type Translation = AnyWording<typeof en>;
