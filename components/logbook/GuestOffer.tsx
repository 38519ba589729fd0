import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  answerGuestOffer,
  countGuestDives,
  useAppDispatch,
  useCommand,
} from '../../store';
import {Banner, Button, FailureBanner} from '../generic';

/** Offers the practice dives that were saved before signing in, until it is answered. */
export const GuestOffer = (): ReactElement | null => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [count, setCount] = useState(0);
  const {run, busy, failure} = useCommand(answerGuestOffer);
  useEffect(() => {
    dispatch(countGuestDives()).then(
      result => result.ok && setCount(result.value),
    );
  }, [dispatch]);
  const answer = async (accepted: boolean): Promise<void> => {
    if ((await run(accepted)).ok) {
      setCount(0);
    }
  };
  return count > 0 ? (
    <Banner tone="info" text={t('logbook.guestOffer.text', {count})}>
      <FailureBanner failure={failure} />
      <Button
        kind="main"
        label={t('logbook.guestOffer.accept')}
        busy={busy}
        onPress={() => answer(true)}
      />
      <Button
        label={t('logbook.guestOffer.decline')}
        onPress={() => answer(false)}
      />
    </Banner>
  ) : null;
};
