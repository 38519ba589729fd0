// Libraries look their native module up once, as they load. Tests fill these in.
import {NativeModules} from 'react-native';

Object.assign(NativeModules, {BlePlx: {}, RNPermissions: {}});
