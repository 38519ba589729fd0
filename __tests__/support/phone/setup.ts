import './natives';
import './hermes';
import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

// It renders nothing until the system has measured the screen.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
