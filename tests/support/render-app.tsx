import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { App } from '@/app/app';
import { createTestContext, type TestContext } from '@/tests/support/test-context';

type Name = string | RegExp;

const appStateListeners = new Set<(state: AppStateStatus) => void>();

/** Mounts the app without waiting for any screen. */
export function mountApp(context: TestContext) {
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  render(<App services={context} />);
}

/** Launches the app, by default on a fresh install, and waits for Home. */
export async function renderApp(seededContext?: TestContext) {
  const context = seededContext ?? (await createTestContext());
  mountApp(context);
  await screen.findByText('Scenarios');
  return context;
}

export async function press(
  name: Name,
  role: 'button' | 'radio' | 'tab' | 'switch' | 'checkbox' = 'button',
) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function pressTwice(name: Name, role: 'button' | 'switch' = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
}

export function findButton(name: Name) {
  return screen.findByRole('button', { name });
}

export async function longPress(name: Name) {
  const control = await screen.findByRole('button', { name });
  await act(async () => fireEvent(control, 'longPress'));
}

export async function enterText(label: Name, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function pickDate(label: string, date: string) {
  await press(`${label}: Add date`);
  await enterText(label, date);
}

export function openScenario(title: string) {
  return press(new RegExp(`^${title},`));
}

export async function renderScenario(context: TestContext, title: string) {
  await renderApp(context);
  await openScenario(title);
}

export async function openTab(context: TestContext, name: 'Timeline' | 'Search') {
  await renderApp(context);
  await press(name, 'tab');
}

/** Launches the app and opens the Settings tab, and then its row rowName. */
export async function openSettings(seededContext?: TestContext, rowName?: Name) {
  const context = await renderApp(seededContext);
  await press('Settings', 'tab');
  if (rowName) await press(rowName);
  return context;
}

/** Presses Save and waits for the editor to close. */
export async function saveEditor() {
  await press('Save');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Save' })).toBeNull());
}

export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  await act(async () => [...appStateListeners].forEach((listener) => listener(state)));
}

export async function spendTimeInBackground(durationMs: number) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await setAppState('active');
}
