// Hermes has neither.
import '@bacons/text-decoder/install';
import 'react-native-get-random-values';
