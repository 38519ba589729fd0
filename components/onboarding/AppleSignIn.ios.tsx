import {AppleButton} from '@invertase/react-native-apple-authentication';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {radius, touchTarget} from '../../stylesheets';

/** Apple's own button, which its guidelines ask for. It labels itself. */
export const AppleSignIn = ({onPress}: {onPress: () => void}): ReactElement => (
  <AppleButton
    buttonStyle={AppleButton.Style.BLACK}
    buttonType={AppleButton.Type.SIGN_IN}
    cornerRadius={radius.button}
    style={styles.button}
    onPress={() => onPress()}
  />
);

const styles = StyleSheet.create({
  button: {width: '100%', height: touchTarget},
});
