import { test as base, expect } from '@playwright/test';
import { startPreview } from '../../preview/host/start';
import { startTestServer, type TestServer } from '../../server/testing';
import type { Home } from '../../simulator/home';
import { startTestHome, type TestHomeOptions } from '../../testing/testHome';
import { passWelcome } from './account';
import { CHROMIUM_ARGS, findChromium } from './chromium';

export { expect };
export { shot } from './shot';

interface PerTest {
  /** Set with `test.use`. */
  homeOptions: TestHomeOptions;
  startPath: string;
  /** Otherwise the test begins on Home, as a guest. */
  staysOnWelcome: boolean;
  home: Home;
}

const leavesLoopback = ({ hostname }: URL) =>
  !['127.0.0.1', 'localhost', ''].includes(hostname);

export const test = base.extend<PerTest, { server: TestServer }>({
  homeOptions: [{}, { option: true }],
  startPath: ['/phone.html', { option: true }],
  staysOnWelcome: [false, { option: true }],

  launchOptions: async ({ launchOptions }, provide) =>
    provide({
      ...launchOptions,
      executablePath: findChromium(),
      args: [...CHROMIUM_ARGS, ...(launchOptions.args ?? [])],
    }),

  server: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  home: async ({ server, homeOptions }, provide) => {
    const home = await startTestHome(server, homeOptions);
    await provide(home);
    await home.close();
  },

  baseURL: async ({ home, server: { mailbox } }, provide) => {
    const pagesFolder = process.env.E2E_PAGES_DIR!;
    const preview = await startPreview({ home, mailbox, pagesFolder });
    await provide(preview.url);
    await preview.close();
  },

  page: async ({ page, context, startPath, staysOnWelcome }, provide) => {
    const mishaps: string[] = [];
    context.on('weberror', event => mishaps.push(`${event.error().stack}`));
    page.on('websocket', socket => {
      if (leavesLoopback(new URL(socket.url()))) {
        mishaps.push(`A socket tried to leave loopback: ${socket.url()}`);
      }
    });
    await context.route(leavesLoopback, route => {
      mishaps.push(
        `A request tried to leave loopback: ${route.request().url()}`,
      );
      return route.abort();
    });
    await page.goto(startPath);
    if (!staysOnWelcome) {
      await passWelcome(startPath === '/' ? page.frameLocator('iframe') : page);
    }
    await provide(page);
    expect(mishaps).toEqual([]);
  },
});
