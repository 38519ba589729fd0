// Takes away what Node has and a phone may lack, then adds the app's own polyfills.
import {AbortController, AbortSignal} from 'abort-controller';
// eslint-disable-next-line @react-native/no-deep-imports -- It is only installed as a global.
import {URL, URLSearchParams} from 'react-native/Libraries/Blob/URL';

const remove = (owner, ...names) => names.forEach(name => delete owner[name]);

remove(globalThis, 'TextDecoder', 'crypto', 'structuredClone');
remove(Intl, 'PluralRules', 'ListFormat', 'RelativeTimeFormat');
remove(Intl, 'DisplayNames', 'Segmenter', 'Locale');
remove(Intl.NumberFormat.prototype, 'formatToParts');
remove(Array.prototype, 'toSorted');

// React Native's own versions, which are smaller than the standard's.
Object.assign(globalThis, {AbortController, AbortSignal, URL, URLSearchParams});
// Without this, the random-values polyfill takes Jest for a debugger.
globalThis.nativeCallSyncHook = () => {};

require('../../../services/polyfills');
