import path from 'node:path';

import type { User } from '@eixo/domain';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { router } from 'expo-router';
import { TextInput } from 'react-native';

import { type DatePickerProps, ServicesContext } from '@/shared/services';

import { createFakeCapture } from '../fakes/device/fakeCapture';
import { createFakeDocuments } from '../fakes/device/fakeDocuments';
import { createFakeLocation } from '../fakes/device/fakeLocation';
import { addCleanup } from './cleanups';
import { createTestPhone, signInOnPhone } from './testPhone';

const ROUTE_DIRECTORY = path.resolve(__dirname, '../../apps/mobile/app');

function FakeDatePicker({ onSelect }: DatePickerProps) {
  return <TextInput aria-label="Date picker" onChangeText={onSelect} />;
}

/** Renders the real route tree against the emulators, signed in as `user`, and opens `href`. */
export async function renderApp(user: User | null, href?: string, phone = createTestPhone()) {
  const services = {
    ...phone,
    DatePicker: FakeDatePicker,
    documents: createFakeDocuments(),
    location: createFakeLocation(),
    capture: createFakeCapture(),
    openAppSettings: jest.fn(),
  };
  if (user) await signInOnPhone(phone, user);

  const { unmount } = renderRouter(ROUTE_DIRECTORY, {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  jest.useRealTimers();
  addCleanup(unmount);

  if (user) await screen.findByTestId('tab-bar');
  if (href) openRoute(href);
  return services;
}

export function openRoute(href: string): void {
  act(() => router.push(href));
}

/** Presses the last match, which is the one in a sheet when a sheet is open. */
export async function pressButton(
  name: string | RegExp,
  role: 'button' | 'tab' | 'switch' = 'button',
): Promise<void> {
  fireEvent.press((await screen.findAllByRole(role, { name, disabled: false })).at(-1));
}

export async function fillField(label: string, text: string): Promise<void> {
  const input = (await screen.findAllByLabelText(label)).at(-1);
  fireEvent.changeText(input, text);
  fireEvent(input, 'blur');
}
