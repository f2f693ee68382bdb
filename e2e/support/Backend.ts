import { expect, type BrowserContext } from '@playwright/test';

import { changeOffer, findProductId, requestJson } from '../../dev/scripts/controlClient';
import type { MailMessage } from '../../dev/stand-in/mail';
import type { OfferChange } from '../../dev/stand-in/shops/offers';

/** Every test starts at this instant, a Wednesday noon in Madrid, whatever the real date is. */
export const TEST_START_TIME = '2026-10-14T12:00:00+02:00';

/** One test's API, database and stand-in. The shops publish the feeds of `TEST_START_TIME`. */
export class Backend {
  private clockOffsetMs = Date.parse(TEST_START_TIME) - Date.now();
  private readonly contexts: BrowserContext[] = [];

  constructor(
    readonly apiUrl: string,
    readonly standInUrl: string,
  ) {}

  /** Keeps the clock of `context` equal to the server's. */
  async attachClock(context: BrowserContext): Promise<void> {
    this.contexts.push(context);
    await context.clock.setSystemTime(Date.now() + this.clockOffsetMs);
  }

  /** Moves the clock of the server and of every app to `instant`. It runs on from there. */
  async setClock(instant: string): Promise<void> {
    this.clockOffsetMs = Date.parse(instant) - Date.now();
    await requestJson('PUT', `${this.apiUrl}/dev/clock`, { now: instant });
    await Promise.all(this.contexts.map((context) => context.clock.setSystemTime(instant)));
  }

  findProductId(styleCode: string): Promise<string> {
    return findProductId(this.apiUrl, styleCode);
  }

  /** Changes a price or a stock status at the shops, and ingests their feeds. */
  changeOffer(change: OfferChange): Promise<void> {
    return changeOffer(this.standInUrl, this.apiUrl, change);
  }

  /** Adds a shop, with the settings of a shops TOML entry, and ingests `feed` for it. */
  ingestFeed(shop: Record<string, unknown>, feed: string) {
    return requestJson<{ acceptedCount: number; rejectedCount: number }>(
      'POST',
      `${this.apiUrl}/dev/feeds`,
      { shop, feed },
    );
  }

  /** Imports today's exchange rates, in units per euro: `{ GBP: 0.9 }`. */
  async setRates(unitsPerEuro: Record<string, number>): Promise<void> {
    await requestJson('PUT', `${this.apiUrl}/dev/rates`, unitsPerEuro);
  }

  /** Runs each worker task once, except the polling of feeds. No worker runs otherwise. */
  async runTasks(): Promise<void> {
    await requestJson('POST', `${this.apiUrl}/dev/tasks`);
  }

  /** Returns the inbox, newest first. */
  listMail(): Promise<MailMessage[]> {
    return requestJson('GET', `${this.standInUrl}/mail/messages`);
  }

  /** Runs the worker's tasks until `address` has mail, and returns the newest message. */
  async waitForMail(address: string): Promise<MailMessage> {
    const findMessage = async () => (await this.listMail()).find(({ to }) => to.includes(address));
    await expect
      .poll(() => this.runTasks().then(findMessage), { message: `mail to ${address}` })
      .toBeDefined();
    return (await findMessage()) as MailMessage;
  }
}
