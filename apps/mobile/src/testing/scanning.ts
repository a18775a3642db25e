import { expect } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { phone } from './doubles/nfc';

export async function press(...testIds: string[]) {
  for (const testId of testIds) fireEvent.press(await screen.findByTestId(testId));
}

export const listening = () => waitFor(() => expect(phone.radio.isListening).toBe(true));
export const released = () => waitFor(() => expect(phone.radio.isOpen).toBe(false));

export async function touch(uid: string) {
  await listening();
  act(() => phone.radio.touch({ uid }));
}
