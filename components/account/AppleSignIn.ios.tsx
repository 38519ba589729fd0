import {AppleButton} from '@invertase/react-native-apple-authentication';
import type {ReactElement} from 'react';
import {StyleSheet, useColorScheme} from 'react-native';
import {radius, touchTarget} from '../../stylesheets';

type Props = {onPress: () => void; adding?: boolean};

/** Apple's own button, which its guidelines ask for. It labels itself. */
export const AppleSignIn = ({onPress, adding}: Props): ReactElement => {
  const onDarkPage = useColorScheme() === 'dark' && adding;
  return (
    <AppleButton
      buttonStyle={AppleButton.Style[onDarkPage ? 'WHITE' : 'BLACK']}
      buttonType={AppleButton.Type[adding ? 'CONTINUE' : 'SIGN_IN']}
      cornerRadius={radius.button}
      style={styles.button}
      onPress={() => onPress()}
    />
  );
};

const styles = StyleSheet.create({
  button: {width: '100%', height: touchTarget},
});
