import type {ReactElement} from 'react';
import {useFormat} from '../format';
import {Button} from '../generic';

/** `adding` is for the Profile tab, where it links an Apple ID. */
type Props = {onPress: () => void; adding?: boolean};

export const AppleSignIn = ({onPress, adding}: Props): ReactElement => {
  const {t} = useFormat();
  return adding ? (
    <Button label={t('account.signIn.addApple')} onPress={onPress} />
  ) : (
    <Button kind="onBrand" label={t('welcome.apple')} onPress={onPress} />
  );
};
