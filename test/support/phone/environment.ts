import { TestEnvironment } from 'jest-environment-node';

/** React Native's test environment, holding on to Node's `fetch`, which Expo is about to replace. */
export default class PhoneEnvironment extends TestEnvironment {
  override customExportConditions = ['require', 'react-native'];

  override async setup(): Promise<void> {
    await super.setup();
    this.global.nodeFetch = fetch;
  }
}
