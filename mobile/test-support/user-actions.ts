import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { TestDevice } from './test-device';

const CONTROL_ROLE_PATTERN = /^(button|link|checkbox|radio)$/;

export async function advanceTime(milliseconds: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function pressControl(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole(CONTROL_ROLE_PATTERN, { name }));
  // TanStack Query notifies its observers in a zero-delay timer.
  await advanceTime(0);
}

export async function fillField(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function chooseOption(pickerLabel: string, option: string): Promise<void> {
  await pressControl(new RegExp(`^${pickerLabel}: `));
  await fillField('Search, or type your own', option);
  await pressControl(option);
}

/** Navigates through the menu of an area's top screen. */
export async function openArea(name: string): Promise<void> {
  await pressControl('Menu');
  await pressControl(new RegExp(`^${name}`));
}

export async function switchNetwork({ network }: TestDevice, state: 'online' | 'offline'): Promise<void> {
  await act(() => network.setOnline(state === 'online'));
  await advanceTime(0);
}

/** Picks `date` in the open calendar: a system dialog on Android, a page with Done on iOS. */
export async function pickCalendarDate(date: Date): Promise<void> {
  const isIos = Platform.OS === 'ios';
  const [{ onValueChange }] = jest.mocked(isIos ? DateTimePicker : DateTimePickerAndroid.open).mock.lastCall;
  await act(() => onValueChange({ nativeEvent: { timestamp: date.getTime() } }, date));
  if (isIos) await pressControl('Done');
}

/** A dialog renders last, and its button may share `name` with the control that opened it. */
export async function confirmDialog(name: string): Promise<void> {
  await userEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await advanceTime(0);
}
