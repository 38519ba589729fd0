import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  abandonOnboarding,
  finishOnboarding,
  useAppDispatch,
  useCommand,
  type OnboardingFields,
} from '../../store';
import {DetailsForm} from '../account/DetailsForm';
import {PublisherLinks} from '../account/PublisherLinks';
import {UnitsChoice} from '../account/UnitsChoice';

const blank: OnboardingFields = {
  displayName: '',
  experienceLevel: 'beginner',
  certCount: 0,
  accountType: 'diver',
};

export const Onboarding = (): ReactElement => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {run, failure} = useCommand(finishOnboarding);
  useEffect(
    () => () => {
      dispatch(abandonOnboarding());
    },
    [dispatch],
  );
  return (
    <DetailsForm
      initial={blank}
      intro={t('onboarding.intro')}
      action={t('onboarding.finish')}
      failure={failure}
      onSubmit={({values}) => run(values)}>
      <UnitsChoice />
      <PublisherLinks agreeing />
    </DetailsForm>
  );
};
