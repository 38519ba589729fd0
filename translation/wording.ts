export type AnyWording<Strings> = {
  [Key in keyof Strings]: Strings[Key] extends string
    ? string
    : AnyWording<Strings[Key]>;
};
