import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { reportCrash } from '../../crash-reports/crash-reports';
import { stayAway } from '../../testing/app-state';
import { launchAppIn } from '../../testing/launch-app';

jest.mock('../../crash-reports/crash-reports');
jest.mock('../settings/SettingsScreen', () => ({
  SettingsScreen: () => {
    throw new RangeError('Broken screen');
  },
}));

test('a screen that throws is reported, and leads back to Home with the register still open', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await launchAppIn('evaluation');
  fireEvent.press(await screen.findByTestId('nav-settings'));
  await screen.findByText('Something went wrong');
  expect(reportCrash).toHaveBeenCalledWith(expect.any(RangeError));

  fireEvent.press(screen.getByTestId('crash-home'));
  await screen.findByText('Harbour Fuel Terminal');
});

test('time away on the crash screen brings the PIN', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await launchAppIn('single');
  fireEvent.press(await screen.findByTestId('nav-settings'));
  await screen.findByTestId('crash-home');
  stayAway(5);
  fireEvent.press(screen.getByTestId('crash-home'));
  await screen.findByTestId('pin');
  expect(screen.queryByTestId('home-screen')).toBeNull();
});
