import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import production from '../app.config';

/** The same app under an id of its own, so that a phone can hold both. */
const config: ExpoConfig = {
  ...production,
  ios: { ...production.ios, bundleIdentifier: `${production.ios?.bundleIdentifier}.dev` },
  android: { ...production.android, package: `${production.android?.package}.dev` },
  extra: {},
};

export default config;
