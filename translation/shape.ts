import type {en} from './resources/en';

type AnyWording<Strings> = {
  [Key in keyof Strings]: Strings[Key] extends string
    ? string
    : AnyWording<Strings[Key]>;
};

/** Exactly the English keys. */
export type Translation = AnyWording<typeof en>;
