import './services/polyfills';
import {AppRegistry} from 'react-native';
import {buildApp} from './App';
import {name} from './app.json';

// Android asks again whenever it recreates the activity, and there must be one store.
let App;
AppRegistry.registerComponent(name, () => (App ??= buildApp()));
