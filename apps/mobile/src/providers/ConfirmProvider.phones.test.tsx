import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { useAsk } from '../hooks/useConfirm';
import { UiProvider } from './UiProvider';

const press = (label) => act(async () => fireEvent.press(screen.getByText(label)));
// Android hands Back to the open dialog. An iPhone has only the dialog's button.
const back = () =>
  Platform.OS === 'ios' ? press('Cancel') : act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose());

test('Back asks before a typed reason is lost, and closes an empty prompt at once', async () => {
  const { result } = renderHook(useAsk, { wrapper: UiProvider });
  await waitFor(() => expect(result.current).toEqual(expect.any(Function)));
  const answered = jest.fn();
  const question = { title: 'Why?', message: 'Give a reason.', confirmLabel: 'Save', field: { label: 'Reason' } };
  const ask = () => act(async () => void result.current(question).then(answered));

  await ask();
  fireEvent.changeText(screen.getByTestId('confirm-answer'), 'Area reclassified');
  await back();
  await press('Keep editing');
  expect(screen.getByDisplayValue('Area reclassified')).toBeOnTheScreen();
  expect(answered).not.toHaveBeenCalled();
  await back();
  await press('Discard');
  expect(answered.mock.calls).toEqual([[undefined]]);

  await ask();
  await back();
  expect(answered).toHaveBeenCalledTimes(2);
});
