import './native-modules';
import { configure } from '@testing-library/react-native';
import { Platform } from 'react-native';

configure({ asyncUtilTimeout: 20_000 });

// Node's Intl has more than Hermes's, and would hide a call that crashes on a phone.
for (const name of [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'Segmenter',
  'Locale',
  'supportedValuesOf',
]) {
  Reflect.deleteProperty(Intl, name);
}
if (Platform.OS === 'ios') Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatToParts');
