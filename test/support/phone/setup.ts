import './native-modules';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';

// React Native loads components on first use. With an empty Jest cache, each is transformed then.
configure({ asyncUtilTimeout: 90_000 });

// The preset's default is 750 points wide, which selects the tablet layout.
const PHONE_DIMENSIONS = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: PHONE_DIMENSIONS, screen: PHONE_DIMENSIONS });

// React Query's five-minute garbage collection timers would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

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
