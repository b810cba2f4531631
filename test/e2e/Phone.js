import { expect } from '@playwright/test';
import { TIME_ZONE } from './templateDatabase.js';

const CREDENTIALS_STORAGE_KEY = 'secure:peakward.credentials';
const CACHE_STORAGE_KEY = 'cache:persist:peakward';

/** Drives the previewed app as a rider would, and its stand-ins as the dev panel would. */
export class Phone {
  #hasLaunched = false;

  constructor(page, { apiUrl, previewUrl }) {
    this.page = page;
    this.apiUrl = apiUrl;
    this.previewUrl = previewUrl;
  }

  async launch() {
    this.#hasLaunched = true;
    await this.page.goto(`${this.previewUrl}/app.html?api=${this.apiUrl}`);
    await expect(this.page.locator('#launch')).toHaveCount(0);
  }

  async launchWithCredentials(credentials) {
    await this.page.goto(`${this.previewUrl}/panel.css`);
    await this.setSharedValue(CREDENTIALS_STORAGE_KEY, JSON.stringify(credentials));
    await this.launch();
  }

  // The database starts with the demo riders. A later launch recreates its rider, which the test
  // may have changed by then.
  async launchAs(demoRiderKey) {
    const riderPath = `/dev/riders/${demoRiderKey}`;
    const { token, user } = await this.callApi(
      this.#hasLaunched ? riderPath : `${riderPath}/sessions`,
      { body: { timeZone: TIME_ZONE } },
    );
    await this.launchWithCredentials({ token, userId: user.id });
    await expect.poll(async () => (await this.readCache())?.rider.user?.id).toBe(user.id);
  }

  getButton(name) {
    return this.page.getByRole('button', { name }).last();
  }

  // Playwright normalizes no-break spaces for a string, but not for a pattern.
  getText(text) {
    const matcher =
      text instanceof RegExp ? new RegExp(text.source.replaceAll(' ', '\\s'), text.flags) : text;
    return this.page.getByText(matcher).filter({ visible: true }).last();
  }

  getSheet() {
    return this.page.getByRole('dialog').last();
  }

  async tap(name) {
    await this.getButton(name).click();
  }

  async goBack() {
    await this.tap(/^Back$/);
  }

  async choose(name) {
    await this.page.getByRole('radio', { name }).click();
  }

  async fill(name, text) {
    await this.page.getByRole('textbox', { name }).fill(text);
  }

  async toggle(name) {
    await this.page.getByRole('switch', { name }).last().click();
  }

  async openTab(name) {
    await this.page.getByRole('tab', { name }).click();
  }

  async pickFiles(buttonName, files) {
    const chooserOpening = this.page.waitForEvent('filechooser');
    await this.tap(buttonName);
    await (
      await chooserOpening
    ).setFiles(files.map((file) => ({ mimeType: 'application/octet-stream', ...file })));
  }

  async setOffline(isOffline) {
    await this.setSharedValue('preview:offline', String(isOffline));
  }

  // Replaces the conditions of the simulated radio and rider. What is left out is as normal.
  async setRideConditions(conditions) {
    await this.setSharedValue('preview:rideConditions', JSON.stringify(conditions));
  }

  async readAccountConditions() {
    return JSON.parse(await this.readSharedValue('preview:account')) ?? {};
  }

  // Changes the fake store, passkeys or notifications.
  async setAccountConditions(changes) {
    const conditions = { ...(await this.readAccountConditions()), ...changes };
    await this.setSharedValue('preview:account', JSON.stringify(conditions));
  }

  async sendAccountEvent(name, value) {
    await this.setSharedValue('preview:accountEvent', JSON.stringify({ name, value }));
  }

  async setSubscription(status) {
    const { userId } = await this.readCredentials();
    await this.callApi('/dev/subscription', { body: { userId, status } });
    await this.sendAccountEvent('entitlementChange', null);
    await expect.poll(async () => (await this.readCache()).rider.user.subscription).toBe(status);
  }

  // Simulates each second of `durationS` at once.
  async skipRideTime(durationS) {
    await this.setSharedValue('preview:skipS', String(durationS));
    await expect
      .poll(() => this.readSharedValue('preview:skipS'), { timeout: 90_000, intervals: [100] })
      .toBe('0');
  }

  async rotate() {
    const { width, height } = this.page.viewportSize();
    await this.page.setViewportSize({ width: height, height: width });
  }

  listFilePaths() {
    return this.page.evaluate(() =>
      Object.keys(localStorage).filter((key) => key.startsWith('file:')),
    );
  }

  async advanceDate(dayCount, { ridesAsPlanned = false } = {}) {
    const rideAsPlannedUserId = ridesAsPlanned ? (await this.readCredentials()).userId : null;
    const { offsetMs } = await this.callApi('/dev/clock/advance', {
      body: { dayCount, rideAsPlannedUserId },
    });
    await this.setSharedValue('preview:clockOffsetMs', String(offsetMs));
  }

  async readLatestCode() {
    return (await this.callApi('/dev/inbox')).messages[0].code;
  }

  async readCredentials() {
    return JSON.parse(await this.readSharedValue(CREDENTIALS_STORAGE_KEY));
  }

  async readCache() {
    const stored = JSON.parse(await this.readSharedValue(CACHE_STORAGE_KEY));
    return (
      stored && {
        rider: JSON.parse(stored.rider),
        outbox: JSON.parse(stored.outbox),
        invite: JSON.parse(stored.invite),
      }
    );
  }

  async fetchFromServer(path = '/v1/rider') {
    return this.callApi(path, { token: (await this.readCredentials()).token });
  }

  /** Waits until the outbox is empty and the phone holds the server's plan, and returns that state. */
  async waitUntilSynced() {
    let serverState;
    await expect(async () => {
      serverState = await this.fetchFromServer();
      const { outbox, rider } = await this.readCache();
      expect(outbox).toEqual([]);
      expect(rider.plan).toEqual(serverState.plan);
    }).toPass({ timeout: 30_000 });
    return serverState;
  }

  async callApi(path, { body, token, method = body ? 'POST' : 'GET' } = {}) {
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    const response = await this.page.request.fetch(this.apiUrl + path, {
      method,
      headers,
      data: body,
      failOnStatusCode: true,
    });
    return response.status() === 204 ? null : response.json();
  }

  readSharedValue(key) {
    return this.page.evaluate((storageKey) => localStorage.getItem(storageKey), key);
  }

  // A page gets no `storage` event for its own writes, so this raises the one that the panel would.
  async setSharedValue(key, value) {
    await this.page.evaluate(
      (entry) => {
        localStorage.setItem(entry.key, entry.value);
        window.dispatchEvent(new StorageEvent('storage', { key: entry.key }));
      },
      { key, value },
    );
  }
}
