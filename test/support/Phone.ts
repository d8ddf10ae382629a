import type { SimulatorState } from '@fishing-chart/dev/browser/Simulator';
import type { Page } from '@playwright/test';
import type { Site } from './Site';

/** One simulated phone: a browser context with storage of its own. */
export class Phone {
  /** Uncaught errors, and those passed to the crash reporter. Any left here fails the test. */
  readonly errors: string[] = [];

  constructor(
    readonly page: Page,
    private readonly site: Site,
  ) {
    page.on('pageerror', (error) => this.errors.push(error.stack || error.message));
  }

  /** Starts the app, or kills and restarts it. Only stored data survives. */
  async launchApp() {
    await this.page.goto(`${this.site.url}/dev/phone.html`);
    await this.page.waitForFunction(() => {
      const { deviceStores, accountStores } = window.phone?.root ?? {};
      return !!deviceStores && (!deviceStores.session.user || !!accountStores);
    });
  }

  /** Signs in without the screens, as a new user unless one is given, and returns that user. */
  async signIn(user?: Awaited<ReturnType<Site['createUser']>>) {
    user ??= await this.site.createUser();
    const session = await this.site.backend.context.sessions.createSession(user);
    await this.page.evaluate(() => window.phone.root.deviceStores!.firstRun.completeFirstRun());
    await this.page.evaluate(
      (session) => window.phone.root.deviceStores!.session.startSession(session),
      session,
    );
    await this.page.waitForFunction(
      (userId) => window.phone.root.accountStores?.userId === userId,
      user.id,
    );
    return user;
  }

  async simulate(changes: Partial<SimulatorState>) {
    await this.page.evaluate((changes) => window.phone.simulator.update(changes), changes);
  }

  /** Resolves once the app has a fix at `position`. The boat must be stationary. */
  async moveBoat(position: SimulatorState['position']) {
    await this.simulate({ position });
    await this.page.waitForFunction(({ lat, lon }) => {
      const fix = window.phone.root.deviceStores!.position.currentFix;
      return fix?.lat === lat && fix.lon === lon;
    }, position);
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  async pressButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  async fillField(label: string, text: string) {
    await this.page.getByRole('textbox', { name: label, exact: true }).fill(text);
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name }).click();
  }
}
