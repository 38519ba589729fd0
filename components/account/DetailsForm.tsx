import type {ReactElement, ReactNode} from 'react';
import type {NumberRule} from '../../diving';
import {
  accountTypes,
  certCountRange,
  experienceLevels,
  userFieldsSchema,
  type AccountType,
  type ExperienceLevel,
  type FailureCode,
} from '../../models';
import type {OnboardingFields} from '../../store';
import {useFormat} from '../format';
import {
  asIs,
  FormChoice,
  FormField,
  FormScreen,
  useCodecs,
  useEditForm,
  type LeaveGuard,
} from '../forms';
import {AppText} from '../generic';

const certRule: NumberRule = {...certCountRange, unit: 'none', decimals: 0};

type Props = {
  initial: OnboardingFields;
  intro?: string;
  action?: string;
  failure: FailureCode | null;
  /** `leave` navigates without the question about unsaved edits. */
  onSubmit: (
    submitted: {values: OnboardingFields; changes: Partial<OnboardingFields>},
    leave: LeaveGuard['leave'],
  ) => unknown;
  /** More fields, below these. */
  children?: ReactNode;
};

/** What Onboarding asks, and the Profile tab lets one change. */
export const DetailsForm = ({
  initial,
  intro,
  onSubmit,
  children,
  ...screen
}: Props): ReactElement => {
  const {t} = useFormat();
  const codecs = useCodecs();
  const count = codecs.number(certRule);
  const form = useEditForm({
    initial,
    fields: {
      displayName: codecs.text(
        userFieldsSchema.shape.displayName,
        t('onboarding.nameMissing'),
      ),
      experienceLevel: asIs<ExperienceLevel>(),
      certCount: {
        ...count,
        read: (text: string) => count.read(text.trim() || '0'),
      },
      accountType: asIs<AccountType>(),
    },
  });

  return (
    <FormScreen
      {...screen}
      form={form}
      onSubmit={submitted => onSubmit(submitted, form.leave)}>
      {intro ? <AppText colour="muted">{intro}</AppText> : null}
      <FormField
        form={form}
        name="displayName"
        label={t('onboarding.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormChoice
        form={form}
        name="experienceLevel"
        label={t('onboarding.level')}
        values={experienceLevels}
        labelOf={level => t(`people.level.${level}`)}
      />
      <FormField
        form={form}
        name="certCount"
        label={t('onboarding.certCount')}
      />
      <FormChoice
        form={form}
        name="accountType"
        label={t('onboarding.type')}
        values={accountTypes}
        labelOf={type => t(`people.type.${type}`)}
      />
      {children}
    </FormScreen>
  );
};
