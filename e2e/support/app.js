import assert from 'node:assert/strict';
import axe from 'axe-core';
import { openMarket } from '../../backend/test/support/market.js';
import { eventually, startTestServer } from '../../backend/test/support/server.js';
import { launchChromium } from '../../scripts/chromium.js';

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 640 };
export const DESK = { width: 1280, height: 800 };

// Screens that are behind another stay in the page, hidden, so every finder asks for visible ones.
export const text = (scope, wanted, options) =>
  scope.getByText(wanted, options).filter({ visible: true }).first();
export const field = (scope, label) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });
export const button = (scope, name) =>
  scope.getByRole('button', { name, exact: typeof name === 'string' });
export const dialog = page => page.getByRole('dialog');

export const see = (scope, wanted, options) => text(scope, wanted, options).waitFor();
export const seeNo = (scope, wanted, options) =>
  text(scope, wanted, options).waitFor({ state: 'detached' });
export const press = (scope, name) => button(scope, name).click();
export const openTab = (page, name) => page.getByRole('tab', { name }).click();
export const isDisabled = locator => eventually(() => locator.isDisabled());

/** Presses the button that opens a picker, and chooses `{ name, mimeType, buffer }` in it. */
export async function chooseFile(page, opener, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), opener.click()]);
  await chooser.setFiles(files);
}

/** Fails on any WCAG A or AA fault, or on an icon that the web font lacks. */
export async function checkAccessibility(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run({ runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'] }),
  );
  const faults = violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
  );
  assert.deepEqual(faults, [], `On ${page.url()}`);
  assert.equal(
    await page.getByText('?', { exact: true }).count(),
    0,
    `A missing icon on ${page.url()}`,
  );
}

/** A server, its market and a browser, for one test file. */
export async function startApp(serverOptions) {
  const [server, browser] = await Promise.all([startTestServer(serverOptions), launchChromium()]);
  const market = await openMarket(server);
  const crashes = [];

  /** A new device that nobody has signed in on. Other options go to Playwright's context. */
  async function visit(path = '', { viewport = PHONE, prepare, ...options } = {}) {
    const context = await browser.newContext({ viewport, timezoneId: 'Asia/Kolkata', ...options });
    context.setDefaultTimeout(30_000);
    await prepare?.(context);
    const page = await context.newPage();
    page.on('pageerror', error => crashes.push(error.stack));
    page.on('console', message => {
      if (/Content Security Policy|^\w*Error:/.test(message.text())) crashes.push(message.text());
    });
    await page.goto(`${server.url}/app/${path}`);
    return page;
  }

  /** A new device on which this user, from `market`, is already signed in. */
  async function visitAs({ email, user }, path, options) {
    // One test file opens more devices for its admin than an address gets codes.
    await (await server.database()).collection('tallies').deleteMany({});
    const code = await server.codeFrom(email, () => market.stranger.post('/auth/code', { email }));
    const localStorage = [
      { name: 'salonsetu\\owner', value: user.id },
      { name: 'salonsetu\\signed-in', value: JSON.stringify(user.id) },
    ];
    return visit(path, {
      ...options,
      storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
      prepare: context =>
        context.request.post(`${server.url}/auth/login`, { data: { email, code, cookie: true } }),
    });
  }

  /** Call after each test. It fails if any page threw. */
  async function closePages() {
    await Promise.all(browser.contexts().map(context => context.close()));
    await server.heal();
    assert.deepEqual(crashes.splice(0), []);
  }

  const stop = () => Promise.all([browser.close(), server.stop()]);

  return { server, market, visit, visitAs, closePages, stop };
}
