import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../generic';

export const AppleSignIn = ({onPress}: {onPress: () => void}): ReactElement => {
  const {t} = useTranslation();
  return <Button kind="onBrand" label={t('welcome.apple')} onPress={onPress} />;
};
