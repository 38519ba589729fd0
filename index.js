import './services/polyfills';
import {AppRegistry} from 'react-native';
import {buildApp} from './App';
import {name} from './app.json';

AppRegistry.registerComponent(name, () => buildApp());
