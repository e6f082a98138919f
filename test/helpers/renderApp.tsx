import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';

import {App} from '@app';

import {TestApp} from './TestApp';
import {advanceTime} from './virtualTime';

/** Faster presses count as a double tap. */
const TAP_INTERVAL_MS = 400;

/** In virtual time. */
const WAIT_OPTIONS = {timeout: 90_000, interval: 500};

export async function renderApp(scenarioOrApp?: string | TestApp) {
  const app =
    scenarioOrApp instanceof TestApp
      ? scenarioOrApp
      : await new TestApp(scenarioOrApp).start();
  render(<App runtime={app.runtime} />);
  await passTime(0);
  return app;
}

export async function renderConnectedApp(scenarioOrApp?: string | TestApp) {
  const app = await renderApp(scenarioOrApp);
  await connectToLight();
  return app;
}

export async function restartApp(app: TestApp) {
  await passTime(0);
  screen.unmount();
  await renderApp(await app.restart());
}

export function passTime(durationMs: number) {
  return act(() => advanceTime(durationMs));
}

/** Runs a change of the simulation that the app reacts to at once. */
export function applyEvent(event: () => unknown) {
  return act(async () => {
    event();
  });
}

function waitForAssertion<T>(assertion: () => T) {
  return waitFor(assertion, WAIT_OPTIONS);
}

export function findText(text: string | RegExp) {
  return waitForAssertion(() => screen.getByText(text));
}

/** Returns the last match, which is the one in a dialog if one is open. */
export function getButton(name: string | RegExp) {
  return screen.getAllByRole('button', {name}).at(-1);
}

async function pressElement(getElement) {
  await passTime(TAP_INTERVAL_MS);
  const element = await waitForAssertion(() => {
    const candidate = getElement();
    expect(candidate).toBeEnabled();
    return candidate;
  });
  fireEvent.press(element);
  await passTime(0);
}

export function pressButton(name: string | RegExp) {
  return pressElement(() => getButton(name));
}

export function pressControl(role: string, name: string | RegExp) {
  return pressElement(() => screen.getByRole(role, {name}));
}

export async function pressMenuItem(name: string) {
  await pressButton(/^More actions/);
  await pressControl('menuitem', name);
}

export function getField(label: string) {
  return screen.getByLabelText(label);
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(getField(label), text);
  await passTime(0);
}

export async function openDrawerPage(name: string) {
  await pressButton('Open menu');
  await pressElement(() =>
    within(screen.getByLabelText('Menu')).getByRole('button', {name}),
  );
}

export async function connectToLight(serialTail = '0417') {
  await pressButton(new RegExp(`…${serialTail}`));
  await findText(/^On \d+ · Off \d+ lux$/);
  await passTime(500);
}
