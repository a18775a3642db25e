import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Platform, View } from 'react-native';
import { createArea, createSite } from '@hei/register';
import { launchAppIn } from '../../testing/launch-app';

async function press(...testIds: string[]) {
  for (const testId of testIds) fireEvent.press(await screen.findByTestId(testId));
}

test('equipment is added with the phone’s dropdown and date picker', async () => {
  // The dropdown opens only once it knows where it is.
  jest.mocked(View.prototype.measureInWindow).mockImplementation((report) => report(16, 200, 320, 48));
  await launchAppIn('single', async (register) => {
    const siteId = await createSite(register, { name: 'North Works' });
    await createArea(register, { siteId, name: 'Pump House', zone: 1, environment: 'harsh' });
  });
  await press('nav-equipment', 'add-equipment', 'save');
  expect(await screen.findByTestId('field-area-id-error')).toHaveTextContent('Choose one.');

  fireEvent.changeText(screen.getByTestId('field-tag-no'), 'P-101');
  await press('field-area-id');
  fireEvent.press(await screen.findByRole('radio', { name: /Pump House/ }));
  await press('field-protection-d', 'field-epl-Gb', 'field-likelihood-3', 'field-consequence-4');
  expect(await screen.findByTestId('risk-interval')).toHaveTextContent('18 months');

  await press('field-installed-at');
  const picker = screen.UNSAFE_getByProps({ mode: 'date', testID: 'date-picker' });
  // A new handler would put Android's open picker back to its first day.
  const { onValueChange, onDismiss } = picker.props;
  await act(async () => fireEvent.changeText(screen.getByTestId('field-serial'), 'S-1'));
  expect(picker.props.onValueChange).toBe(onValueChange);
  expect(picker.props.onDismiss).toBe(onDismiss);
  if (Platform.OS === 'ios') {
    fireEvent.press(screen.getByText('Choose today'));
    await screen.findByLabelText(/^Install.*: \d/);
  }
  await act(async () => picker.props.onValueChange({}, new Date(2020, 1, 29, 23, 30)));
  await press('save');
  const detail = within(await screen.findByTestId('equipment-detail-screen'));
  expect(detail.getByTestId('next-due')).toHaveTextContent('Detailed · 29 Feb 2020');
});
