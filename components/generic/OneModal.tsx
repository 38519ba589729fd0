import {useIsFocused} from '@react-navigation/native';
import {
  createContext,
  useContext,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';
import {Platform} from 'react-native';

/** iOS refuses to present a modal while it still dismisses the last one. */
const dismissalMs = Platform.OS === 'ios' ? 80 : 0;

/** The modals that want the screen, newest first. */
let waiting: ((shown: boolean) => void)[] = [];
let timer: ReturnType<typeof setTimeout> | undefined;

const showNewest = (modals: typeof waiting): void => {
  waiting = modals;
  const [newest, ...older] = modals;
  older.forEach(setShown => setShown(false));
  clearTimeout(timer);
  timer = newest && setTimeout(() => newest(true), dismissalMs);
};

const InModal = createContext(false);

/**
 * Wraps every modal, because iOS can freeze when two are open. Only the newest
 * is rendered, and none while another screen covers its own. The others return
 * when their turn comes.
 */
export const OneModal = ({children}: {children: ReactNode}): ReactNode => {
  if (useContext(InModal)) {
    throw new Error('Render a sheet beside another sheet, never inside it.');
  }
  const onScreen = useIsFocused();
  const [shown, setShown] = useState(false);
  useLayoutEffect(() => {
    if (onScreen) {
      showNewest([setShown, ...waiting]);
      return () => {
        setShown(false);
        showNewest(waiting.filter(other => other !== setShown));
      };
    }
  }, [onScreen]);
  return shown && <InModal value>{children}</InModal>;
};
