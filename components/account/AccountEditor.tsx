import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  editAccount,
  selectUser,
  useAppSelector,
  useCommand,
  type OnboardingFields,
} from '../../store';
import type {ScreenProps} from '../navigation/routes';
import {DetailsForm} from './DetailsForm';

/** Only these are saved, so that another phone's edits to the rest stand. */
const changedFields = (
  before: OnboardingFields,
  after: OnboardingFields,
): Partial<OnboardingFields> =>
  Object.fromEntries(
    Object.entries(after).filter(
      ([name, value]) => before[name as keyof OnboardingFields] !== value,
    ),
  );

export const AccountEditor = ({
  navigation,
}: ScreenProps<'AccountEditor'>): ReactElement | null => {
  const {t} = useTranslation();
  const [opened] = useState(useAppSelector(selectUser));
  const {run, busy, failure} = useCommand(editAccount);
  return (
    opened && (
      <DetailsForm
        initial={opened}
        action={t('common.save')}
        busy={busy}
        failure={failure}
        onSubmit={async (fields, leave) => {
          if ((await run(changedFields(opened, fields))).ok) {
            leave(navigation.goBack);
          }
        }}
      />
    )
  );
};
