import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useEffect, useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../generic';

export type LeaveGuard = {
  /** Render this: it is the question, when there is one. */
  question: ReactNode;
  /** Navigates without asking, as after a save. */
  leave: (navigate: () => void) => void;
};

/** Asks before unsaved edits are lost, by any way of going back. */
export const useLeaveGuard = (unsaved: boolean): LeaveGuard => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const released = useRef(false);
  const [blocked, setBlocked] = useState<NavigationAction | null>(null);

  const mounted = useRef(false);
  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
    };
  }, []);

  usePreventRemove(unsaved, ({data}) =>
    released.current
      ? navigation.dispatch(data.action)
      : setBlocked(data.action),
  );

  return {
    leave: navigate => {
      released.current = true;
      // After a slow save the screen may be gone, and another on top.
      if (mounted.current) {
        navigate();
      }
    },
    question: blocked && (
      <ConfirmSheet
        title={t('common.unsaved.title')}
        text={t('common.unsaved.text')}
        confirmLabel={t('common.unsaved.discard')}
        cancelLabel={t('common.unsaved.keep')}
        onConfirm={() => {
          setBlocked(null);
          navigation.dispatch(blocked);
        }}
        onClose={() => setBlocked(null)}
      />
    ),
  };
};
