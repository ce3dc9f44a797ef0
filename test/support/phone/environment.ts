import EmulatorEnvironment from '../environment';

/** Adds React Native's export conditions, and `nodeFetch`, because Expo replaces `fetch`. */
export default class PhoneEnvironment extends EmulatorEnvironment {
  override customExportConditions = ['require', 'react-native'];

  override async setup(): Promise<void> {
    await super.setup();
    this.global.nodeFetch = this.global.fetch;
  }
}
