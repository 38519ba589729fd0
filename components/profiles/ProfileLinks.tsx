import {readProfileLink} from '../../store';
import {StackActions, useNavigation} from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import {Linking} from 'react-native';
import {useFormat} from '../format';
import {Banner, Button, Sheet} from '../generic';

/** The last profile link that opened the app, until it is dropped. It waits through a sign-in. */
export const useIncomingLink = (): [string | null, () => void] => {
  const [link, setLink] = useState<string | null>(null);
  useEffect(() => {
    const receive = (url: string | null): void => {
      if (url && readProfileLink(url).fault !== 'noLink') {
        setLink(url);
      }
    };
    Linking.getInitialURL().then(receive);
    const subscription = Linking.addEventListener('url', ({url}) =>
      receive(url),
    );
    return () => subscription?.remove();
  }, []);
  return [link, useCallback(() => setLink(null), [])];
};

type Props = {link: string; onDone: () => void};

/** Opens a link as an unsaved draft, or says why it can't. It pushes nothing. */
export const OpenProfileLink = ({link, onDone}: Props): ReactElement | null => {
  const {t} = useFormat();
  const navigation = useNavigation();
  const read = useMemo(() => readProfileLink(link), [link]);
  useEffect(() => {
    if (!read.fault) {
      // On top of whatever is open, so that no edit is lost.
      navigation.dispatch(
        StackActions.push('ProfileEditor', {shared: read.profile}),
      );
      onDone();
    }
  }, [navigation, onDone, read]);
  return read.fault ? (
    <Sheet
      title={t('share.refused')}
      onClose={onDone}
      footer={<Button kind="main" label={t('common.done')} onPress={onDone} />}>
      <Banner tone="danger" text={t(`share.faults.${read.fault}`)} />
    </Sheet>
  ) : null;
};
