import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import type { FakeDevice } from './fakes/fake-device';
import { renderApp } from './render-app';
import { server } from './server';

export function renderEnglishApp(options: Parameters<typeof renderApp>[0] = {}) {
  return renderApp({ languageTag: 'en-GB', ...options });
}

function receivesTouches(element: ReactTestInstance | null): boolean {
  return !element || (element.props.pointerEvents !== 'none' && receivesTouches(element.parent));
}

/** Waits for the control and presses it. A list ignores touches until its rows are laid out. */
export async function pressControl(role: string, name: string | RegExp) {
  const control = await waitFor(() => {
    const element = screen.getByRole(role, { name });
    expect(receivesTouches(element)).toBe(true);
    return element;
  });
  fireEvent.press(control);
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** The tab bar's items have the role "button" on iOS. */
export function openTab(name: string | RegExp) {
  return pressControl(Platform.OS === 'ios' ? 'button' : 'tab', name);
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function waitUntilAbsent(text: string | RegExp) {
  return waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
}

export function waitForToast(device: FakeDevice, message: string) {
  return waitFor(() => expect(device.toast.show).toHaveBeenCalledWith(message, expect.any(String)));
}

/** Starts on the English sign-in screen, and ends on its code step. */
export async function requestSignInCode(email: string) {
  await enterText('Email address', email);
  await pressButton('Send code');
  await screen.findByText('Enter your code');
}

/** Starts on the English sign-in screen, and ends on the screen that opened it. */
export async function completeSignIn(email: string) {
  await requestSignInCode(email);
  await enterText('Six-digit code', await server.getSignInCode(email.trim().toLowerCase()));
  await waitUntilAbsent('Enter your code');
}
