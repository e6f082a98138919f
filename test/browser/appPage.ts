import {type Page, test as baseTest, expect} from '@playwright/test';

/** The user's actions on the browser preview. */
class AppPage {
  constructor(readonly page: Page) {}

  async open(scenario = 'default') {
    await this.page.goto(`/?scenario=${scenario}`);
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', {name, exact: true}).last();
  }

  getField(name: string) {
    return this.page.getByRole('textbox', {name, exact: true});
  }

  async pressButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  async selectOption(name: string | RegExp) {
    await this.page.getByRole('radio', {name, exact: true}).click();
  }

  async pressMenuItem(menuName: string | RegExp, itemName: string) {
    await this.page.getByRole('button', {name: menuName}).first().click();
    await this.page.getByRole('menuitem', {name: itemName}).click();
  }

  async waitForText(text: string | RegExp, timeout?: number) {
    const matches = this.page.getByText(text).filter({visible: true});
    await expect(matches.first()).toBeVisible({timeout});
  }

  async openDrawerPage(name: string) {
    await this.pressButton('Open menu');
    await this.page
      .getByRole('navigation')
      .getByRole('button', {name, exact: true})
      .click();
  }

  async connect(serialTail = '0417') {
    await this.pressButton(new RegExp(`…${serialTail}.*dBm`));
    await this.waitForText(/On \d+ · Off/);
  }

  async rename(nickname: string, site: string) {
    await this.pressButton('Rename');
    await this.getField('Nickname').fill(nickname);
    await this.getField('Site').fill(site);
    await this.pressButton('Save');
  }

  async downloadLog() {
    await this.pressButton('Download log');
    await this.waitForText('Downloading log');
    await this.waitForText('Performance log');
  }

  /** Assigns `changes` to the state of every simulated light. */
  async updateLights(changes) {
    await this.page.evaluate(values => {
      for (const light of window.duskline.simulation.radio.lights) {
        Object.assign(light.state, structuredClone(values));
      }
    }, changes);
  }

  getLightSettings(lightIndex = 0) {
    return this.page.evaluate(
      index => window.duskline.simulation.radio.lights[index].state.settings,
      lightIndex,
    );
  }

  async drag(start: {x: number; y: number}, end: {x: number; y: number}) {
    await this.page.mouse.move(start.x, start.y);
    await this.page.mouse.down();
    // A press is recognized after a short delay.
    await this.page.waitForTimeout(300);
    await this.page.mouse.move(end.x, end.y, {steps: 20});
    await this.page.mouse.up();
  }
}

/** Paper requests the native animation driver, which only a browser lacks. */
const BROWSER_ONLY_WARNING = 'Animated: `useNativeDriver` is not supported';

/** Fails a test during which the app logs a warning or an error. */
export const test = baseTest.extend<{app: AppPage; expectedLog: RegExp | null}>(
  {
    expectedLog: [null, {option: true}],
    app: async ({page, expectedLog}, runTest) => {
      const problems: string[] = [];
      page.on('pageerror', error => problems.push(error.message));
      page.on('console', message => {
        if (
          ['warning', 'error'].includes(message.type()) &&
          !message.text().startsWith(BROWSER_ONLY_WARNING)
        ) {
          problems.push(message.text());
        }
      });
      await runTest(new AppPage(page));
      expect(problems.filter(text => !expectedLog?.test(text))).toEqual([]);
    },
  },
);
