import type { TestServer } from '../server/testing';
import { type HomeOptions, startHome } from '../simulator/home';
import { provider } from '../src/config/provider';

export type TestHomeOptions = Partial<HomeOptions>;

/** A home of the example provider, whose names lead to the test server. */
export const startTestHome = (server: TestServer, options?: TestHomeOptions) =>
  startHome({ serverUrl: server.url, desk: server.desk, provider, ...options });
