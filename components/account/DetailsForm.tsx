import type {ReactElement} from 'react';
import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {readNumber, type NumberRule} from '../../diving';
import {
  accountTypes,
  certCountRange,
  experienceLevels,
  maxDisplayNameLength,
  userFieldsSchema,
  type FailureCode,
} from '../../models';
import type {OnboardingFields} from '../../store';
import {useFormat} from '../common/useFormat';
import {
  Button,
  Choice,
  FailureBanner,
  NumberField,
  Page,
  TextField,
  useLeaveGuard,
  Words,
} from '../generic';

const certRule: NumberRule = {...certCountRange, unit: 'none', decimals: 0};

/** An empty field is no certification. */
const readCertCount = (text: string) =>
  readNumber(text.trim() || '0', certRule);

type Props = {
  initial: OnboardingFields;
  intro?: string;
  action: string;
  busy: boolean;
  failure: FailureCode | null;
  /** `leave` navigates without the question about unsaved edits. */
  onSubmit: (
    fields: OnboardingFields,
    leave: (navigate: () => void) => void,
  ) => void;
};

/** What Onboarding asks, and the Profile tab lets one change. */
export const DetailsForm = ({
  initial,
  intro,
  action,
  busy,
  failure,
  onSubmit,
}: Props): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const {displayName, experienceLevel, accountType} = initial;
  const {control, handleSubmit, formState} = useForm({
    defaultValues: {
      displayName,
      experienceLevel,
      accountType,
      certCount: String(initial.certCount),
    },
  });
  const {question, leave} = useLeaveGuard(formState.isDirty);

  const checkName = (name: string): string | true =>
    userFieldsSchema.shape.displayName.safeParse(name).success ||
    (name.trim() === ''
      ? t('onboarding.nameMissing')
      : t('onboarding.nameTooLong', {max: maxDisplayNameLength}));
  const checkCertCount = (text: string): string | true =>
    format.typingFault(readCertCount(text).fault, certRule) ?? true;

  const submit = handleSubmit(typed =>
    onSubmit(
      {
        ...typed,
        displayName: typed.displayName.trim(),
        certCount: readCertCount(typed.certCount).value ?? 0,
      },
      leave,
    ),
  );

  return (
    <Page
      footer={
        <>
          <FailureBanner failure={failure} />
          <Button kind="main" label={action} busy={busy} onPress={submit} />
        </>
      }>
      {intro ? <Words colour="muted">{intro}</Words> : null}
      <Controller
        control={control}
        name="displayName"
        rules={{validate: checkName}}
        render={({field, fieldState}) => (
          <TextField
            label={t('onboarding.name')}
            autoCapitalize="words"
            autoCorrect={false}
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="experienceLevel"
        render={({field}) => (
          <Choice
            label={t('onboarding.level')}
            options={experienceLevels.map(value => ({
              value,
              label: t(`people.level.${value}`),
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="certCount"
        rules={{validate: checkCertCount}}
        render={({field, fieldState}) => (
          <NumberField
            label={t('onboarding.certCount')}
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="accountType"
        render={({field}) => (
          <Choice
            label={t('onboarding.type')}
            options={accountTypes.map(value => ({
              value,
              label: t(`people.type.${value}`),
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {question}
    </Page>
  );
};
