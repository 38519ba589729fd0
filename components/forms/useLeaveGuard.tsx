import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useEffect, useRef, useState, type ReactNode} from 'react';
import {useFormat} from '../format';
import {ConfirmSheet} from '../generic';

export type LeaveGuard = {
  /** Render this: it is the question, when there is one. */
  question: ReactNode;
  /** Navigates without asking, as after a save. */
  leave: (navigate: () => void) => void;
};

/**
 * Asks before unsaved edits are lost, by any way of going back. While they are
 * `saving`, it says that leaving won't stop the save.
 */
export const useLeaveGuard = (unsaved: boolean, saving = false): LeaveGuard => {
  const {t} = useFormat();
  const navigation = useNavigation();
  const released = useRef(false);
  const [blocked, setBlocked] = useState<NavigationAction | null>(null);
  const state = saving ? 'saving' : 'unsaved';
  // When the save ends, its result takes the place of the question.
  useEffect(() => setBlocked(null), [saving]);

  usePreventRemove(unsaved || saving, ({data}) =>
    released.current
      ? navigation.dispatch(data.action)
      : setBlocked(data.action),
  );

  return {
    leave: navigate => {
      released.current = true;
      // After a slow save another screen may be on top, and that one must stay.
      if (navigation.isFocused()) {
        navigate();
      } else {
        const stopWaiting = navigation.addListener('focus', () => {
          stopWaiting();
          navigate();
        });
      }
    },
    question: blocked && (
      <ConfirmSheet
        title={t(`common.${state}.title`)}
        text={t(`common.${state}.text`)}
        confirmLabel={t(`common.${state}.discard`)}
        cancelLabel={t(`common.${state}.keep`)}
        onConfirm={() => {
          setBlocked(null);
          navigation.dispatch(blocked);
        }}
        onClose={() => setBlocked(null)}
      />
    ),
  };
};
