import { expect } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { phone } from './doubles/nfc';
import { AndroidRadio } from './doubles/nfc/android-radio';

export async function press(...testIds: string[]) {
  for (const testId of testIds) fireEvent.press(await screen.findByTestId(testId));
}

export const listening = () => waitFor(() => expect(phone.radio.isListening).toBe(true));
/** No screen waits for a tag. Android's reader mode stays on for as long as the app is in front. */
export const released = () =>
  waitFor(() => expect(phone.radio instanceof AndroidRadio ? phone.radio.hasRequest : phone.radio.isOpen).toBe(false));

export async function touch(uid: string) {
  await listening();
  act(() => phone.radio.touch({ uid }));
}
