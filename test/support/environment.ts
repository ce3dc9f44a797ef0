import { TestEnvironment } from 'jest-environment-node';

/**
 * Jest's transforms block the event loop for longer than a server's keep-alive timeout, and the
 * next request would then be sent on a socket that the server has closed.
 */
const fetchWithoutKeepAlive: typeof fetch = async (input, init) => {
  const request = new Request(input, init);
  request.headers.set('Connection', 'close');
  return fetch(request, { signal: init?.signal });
};

/** The base environment of every Jest project. */
export default class EmulatorEnvironment extends TestEnvironment {
  override async setup(): Promise<void> {
    await super.setup();
    this.global.fetch = fetchWithoutKeepAlive;
  }
}
