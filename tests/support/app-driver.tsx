import { type DeviceSettings, resumeDevice } from '@dev/fakes/simulated-device';
import { within, act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { ApplicationProvider } from '@/bootstrap/application-provider';

import { createTestPhone, type TestPhone, type TestPhoneOptions } from './test-phone';

export const WRITE_FAILED_MESSAGE = 'Couldn’t save that – try again';

/** Advances the fake timers and runs everything that becomes due, pending promises included. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real routes on `phone`, opened at `url`. */
export async function launchAppOn(phone: TestPhone, url = '/') {
  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <ApplicationProvider adapters={phone.adapters}>{children}</ApplicationProvider>
    ),
  });
  // The first pass runs the startup sequence, and the second the tasks that follow it.
  await advanceTime(0);
  await advanceTime(0);
}

export async function launchApp({ url, ...options }: TestPhoneOptions & { url?: string } = {}) {
  const phone = await createTestPhone(options);
  await launchAppOn(phone, url);
  return phone;
}

export async function restartApp(phone: TestPhone, url?: string) {
  screen.unmount();
  await launchAppOn(phone, url);
}

/** Brings the app to the foreground at the local time `now`. */
export async function resumeApp(phone: TestPhone, now: string) {
  await act(async () =>
    resumeDevice(phone.device, { clockOffsetMs: Date.parse(now) - Date.now() }),
  );
  await advanceTime(0);
}

export async function changeDevice(phone: TestPhone, settings: Partial<DeviceSettings>) {
  await act(async () => phone.device.setState(settings));
  await advanceTime(0);
}

export async function sendEvent(element, eventName: string, ...eventArguments) {
  await act(async () => {
    fireEvent(element, eventName, ...eventArguments);
  });
  await advanceTime(0);
}

export async function tapControl(name: string | RegExp, role = 'button') {
  await sendEvent(screen.getByRole(role, { name }), 'press');
}

/** Delivers both taps before the next render. */
export async function doubleTapControl(name: string | RegExp, role = 'button') {
  const control = screen.getByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
  await advanceTime(0);
}

export async function selectTab(name: string) {
  await sendEvent(within(screen.getByTestId('tab-bar')).getByText(name), 'press');
}

export async function typeText(label: string, text: string) {
  await sendEvent(screen.getByLabelText(label), 'changeText', text);
}

async function confirmPicker(label: string, getValue: (initialValue: Date) => Date) {
  await tapControl(new RegExp(`^${label},`));
  const picker = screen.getByTestId('date-time-picker');
  await sendEvent(picker, 'confirm', getValue(picker.props.initialValue));
  await sendEvent(picker, 'close');
}

/** Picks `localDate` (`YYYY-MM-DD`) in the date input named `label`. */
export function pickDate(label: string, localDate: string) {
  return confirmPicker(
    label,
    (initialValue) => new Date(`${localDate}T${initialValue.toTimeString().slice(0, 5)}`),
  );
}

/** Picks `time` (`HH:mm`) in the time input named `label`. */
export function pickTime(label: string, time: string) {
  return confirmPicker(label, (initialValue) => new Date(`${initialValue.toDateString()} ${time}`));
}
