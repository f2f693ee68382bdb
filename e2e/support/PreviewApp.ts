import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { Backend } from './Backend';
import { configureNetwork } from './network';
import { FONT_SCALE, PHONES, type PhoneWidth } from './phones';
import type { PreviewConfig } from '../../dev/previewConfig';
import { requestJson } from '../../dev/scripts/controlClient';

/** A user who has finished onboarding. */
export const DEFAULT_PREFERENCES = {
  onboardingStatus: 'completed',
  category: 'sneakers',
  interest: 'deals',
  brands: ['Nike', 'adidas', 'New Balance'],
  country: 'ES',
  sizeSystem: 'EU',
  size: '42',
  sizeGender: 'men',
  clothingSize: 'M',
} satisfies PreviewConfig['preferences'];

export interface OpenOptions extends PreviewConfig {
  /** Starts with nothing stored, so onboarding shows. */
  isFirstLaunch?: boolean;
}

function createLink(link: string): string {
  return link.includes('://') ? link : `lowtop://${link}`;
}

/** The app on one phone. */
export class PreviewApp {
  readonly deviceId = randomUUID();
  private config: PreviewConfig = {};

  private constructor(
    readonly page: Page,
    private readonly backend: Backend,
    private readonly appUrl: string,
    /** Switches airplane mode. It persists across `restart`. */
    readonly setOffline: (isOffline: boolean) => Promise<void>,
  ) {}

  static async create(page: Page, backend: Backend): Promise<PreviewApp> {
    const appUrl = process.env.E2E_APP_URL as string;
    await backend.attachClock(page.context());
    return new PreviewApp(page, backend, appUrl, await configureNetwork(page.context(), appUrl));
  }

  /** Launches the app at `link`, such as `saved`. `preferences` extend `DEFAULT_PREFERENCES`. */
  async open(link = '', { isFirstLaunch, preferences, ...config }: OpenOptions = {}) {
    const width = this.page.viewportSize()?.width as PhoneWidth;
    this.config = {
      apiUrl: this.backend.apiUrl,
      standInUrl: this.backend.standInUrl,
      deviceId: this.deviceId,
      safeAreaInsets: PHONES[width]?.insets,
      fontScale: FONT_SCALE,
      preferences: isFirstLaunch ? preferences : { ...DEFAULT_PREFERENCES, ...preferences },
    };
    await this.restart(link, config);
  }

  /** Launches the app at the product that has `styleCode`. */
  async openProduct(styleCode: string, options?: OpenOptions) {
    await this.open(`product/${await this.backend.findProductId(styleCode)}`, options);
  }

  /** Kills the app and cold-starts it at `link`. Stored data is kept. */
  async restart(link = '', config: PreviewConfig = {}) {
    this.config = { ...this.config, initialNotificationUrl: undefined, ...config };
    const script = await this.page.addInitScript(
      (previewConfig) => {
        globalThis.lowtopPreview = previewConfig;
      },
      { ...this.config, initialUrl: createLink(link) },
    );
    const bundleResponse = this.page.waitForResponse(
      (response) => response.request().resourceType() === 'script',
      { timeout: 0 },
    );
    await this.page.goto(this.appUrl);
    await script.dispose();
    const response = await bundleResponse;
    if (!response.ok()) {
      throw new Error(`The app does not bundle: ${(await response.text()).slice(0, 1500)}`);
    }
    await this.page.locator('#root [role]').first().waitFor({ state: 'attached' });
  }

  /** Opens `link` in the running app, as a tap on a link does. */
  async openLink(link: string) {
    await this.page.evaluate((url) => globalThis.lowtopFakes.links.openUrl(url), createLink(link));
  }

  /** Calls the API as this phone's anonymous user. Throws on an error status. */
  callApi<Body>(method: string, path: string, body?: unknown): Promise<Body> {
    return requestJson(method, this.backend.apiUrl + path, body, { 'X-Device-Id': this.deviceId });
  }

  /** Answers matching API requests with status 500. Returns the function that undoes it. */
  failRequests(pathPattern: RegExp) {
    return this.interceptRequests(pathPattern, (route) =>
      route.fulfill({ status: 500, json: { code: 'internal_error', message: 'Test failure.' } }),
    );
  }

  /** Leaves matching API requests unanswered, to show a loading state. Returns the undo function. */
  stallRequests(pathPattern: RegExp) {
    return this.interceptRequests(pathPattern, () => undefined);
  }

  private async interceptRequests(pathPattern: RegExp, handler: Parameters<Page['route']>[1]) {
    const isMatch = (url: URL) =>
      url.origin === this.backend.apiUrl && pathPattern.test(url.pathname);
    await this.page.route(isMatch, handler);
    return () => this.page.unroute(isMatch, handler);
  }
}
