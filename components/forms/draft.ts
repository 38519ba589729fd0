import isEqual from 'fast-deep-equal';
import type {TextFieldProps} from '../generic';
import type {Parsed} from './codecs';

/** A codec for each field. */
export type Fields = Record<
  string,
  {
    show: (value: never) => unknown;
    read: (draft: never) => Parsed<unknown>;
    input?: Partial<TextFieldProps>;
  }
>;

export type ValuesOf<Of extends Fields> = {
  [Name in keyof Of]: Parameters<Of[Name]['show']>[0];
};

/** Undefined leaves a required field empty. */
export type InitialValues<Of extends Fields> = {
  [Name in keyof Of]: ValuesOf<Of>[Name] | undefined;
};

/** What the fields hold, half-typed text included. */
export type DraftOf<Of extends Fields> = {
  [Name in keyof Of]: ReturnType<Of[Name]['show']>;
};

export type FieldErrors<Of extends Fields> = Partial<
  Record<keyof Of, string | false>
>;

/** `changes` has only the touched fields, so that saving can't undo another phone's edit or round a figure. */
export type Submitted<Of extends Fields> = {
  values: ValuesOf<Of>;
  changes: Partial<ValuesOf<Of>>;
};

export type OpenedDraft<Of extends Fields> = {
  initial: InitialValues<Of>;
  draft: DraftOf<Of>;
};

export const openDraft = <Of extends Fields>(
  fields: Of,
  initial: InitialValues<Of>,
): OpenedDraft<Of> => ({
  initial,
  draft: Object.fromEntries(
    Object.entries(fields).map(([name, {show}]) => [
      name,
      initial[name] === undefined ? '' : show(initial[name] as never),
    ]),
  ) as DraftOf<Of>,
});

/** Reads the fields that were touched or are empty. The values count only if there are no errors. */
export const readDraft = <Of extends Fields>(
  fields: Of,
  opened: OpenedDraft<Of>,
  draft: DraftOf<Of>,
): Submitted<Of> & {errors: FieldErrors<Of>} => {
  const values: Record<string, unknown> = {};
  const changes: Record<string, unknown> = {};
  const errors: Record<string, string> = {};
  for (const [name, {read}] of Object.entries(fields)) {
    values[name] = opened.initial[name];
    const touched =
      values[name] === undefined || !isEqual(draft[name], opened.draft[name]);
    if (touched || draft[name] === '') {
      const {value, error} = read(draft[name] as never);
      values[name] = value;
      Object.assign(changes, touched && {[name]: value});
      Object.assign(errors, error !== undefined && {[name]: error});
    }
  }
  return {values, changes, errors} as Submitted<Of> & {errors: FieldErrors<Of>};
};
