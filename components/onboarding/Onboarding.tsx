import {useEffect, type ReactElement} from 'react';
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
import {useFormat} from '../format';

const blank: OnboardingFields = {
  displayName: '',
  experienceLevel: 'beginner',
  certCount: 0,
  accountType: 'diver',
};

export const Onboarding = (): ReactElement => {
  const {t} = useFormat();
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
