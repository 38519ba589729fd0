import {useState} from 'react';
import {
  useController,
  useForm,
  type Control,
  type FieldValues,
  type RefCallBack,
} from 'react-hook-form';
import {useBusy} from '../generic';
import {
  openDraft,
  readDraft,
  type DraftOf,
  type FieldErrors,
  type Fields,
  type InitialValues,
  type Submitted,
  type ValuesOf,
} from './draft';
import {useLeaveGuard, type LeaveGuard} from './useLeaveGuard';

export type EditForm<Of extends Fields> = LeaveGuard & {
  fields: Of;
  control: Control<FieldValues, unknown, Submitted<Of>>;
  edited: boolean;
  /** True until the promise of `submit`'s `save` has settled. */
  saving: boolean;
  /** After a submit, the messages of the fields that stopped it. */
  errors: FieldErrors<Of>;
  /** Runs `save` if every field is valid, and otherwise focuses the first that isn't. */
  submit: (save: (submitted: Submitted<Of>) => unknown) => Promise<void>;
  draft: () => DraftOf<Of>;
  reset: () => void;
  /** Fields whose message may depend on another. */
  dependents: string[] | undefined;
};

type Options<Of extends Fields> = {
  fields: Of;
  /** As the form opens; later changes are ignored. */
  initial: InitialValues<Of>;
  /** Rules across fields, asked once each field is valid. */
  check?: (values: ValuesOf<Of>) => FieldErrors<Of>;
  /** False where nothing is lost by leaving. */
  asksBeforeLeaving?: boolean;
};

/** The form of every editor. */
export const useEditForm = <Of extends Fields>({
  fields,
  initial,
  check,
  asksBeforeLeaving = true,
}: Options<Of>): EditForm<Of> => {
  const [opened] = useState(() => openDraft(fields, initial));
  const {control, formState, getValues, handleSubmit, reset} = useForm<
    FieldValues,
    unknown,
    Submitted<Of>
  >({
    defaultValues: opened.draft,
    resolver: draft => {
      const {errors, ...submitted} = readDraft(
        fields,
        opened,
        draft as DraftOf<Of>,
      );
      const found =
        Object.keys(errors).length > 0 ? errors : check?.(submitted.values);
      const faults = Object.entries(found ?? {}).flatMap(([name, message]) =>
        message ? [[name, {type: 'validate', message}]] : [],
      );
      return faults.length > 0
        ? {values: {}, errors: Object.fromEntries(faults)}
        : {values: submitted, errors: {}};
    },
  });
  const [saving, whileSaving] = useBusy();

  return {
    ...useLeaveGuard(
      asksBeforeLeaving && formState.isDirty,
      asksBeforeLeaving && saving,
    ),
    saving,
    fields,
    control,
    edited: formState.isDirty,
    errors: Object.fromEntries(
      Object.entries(formState.errors).map(([name, error]) => [
        name,
        error?.message,
      ]),
    ) as FieldErrors<Of>,
    submit: async save => {
      await handleSubmit(submitted => whileSaving(() => save(submitted)))();
    },
    draft: getValues as () => DraftOf<Of>,
    reset: () => reset(),
    dependents: check && Object.keys(fields),
  };
};

export type FieldHandle<Draft> = {
  value: Draft;
  onChange: (draft: Draft) => void;
  error: string | undefined;
  ref: RefCallBack;
};

export const useField = <Of extends Fields, Name extends keyof Of & string>(
  {control, dependents}: EditForm<Of>,
  name: Name,
): FieldHandle<DraftOf<Of>[Name]> => {
  const {field, fieldState} = useController({
    control,
    name,
    rules: {deps: dependents},
  });
  const {value, onChange, ref} = field;
  return {value, onChange, ref, error: fieldState.error?.message};
};
