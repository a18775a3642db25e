import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { navigationRef, openTab } from '../../navigation/navigation-ref';
import { launchAppIn } from '../../testing/launch-app';
import { press } from '../../testing/scanning';

test('the tutorial replays on a phone with an empty register, less the steps that need an item', async () => {
  await launchAppIn('single');
  expect(screen.queryByTestId('tutorial-offer')).toBeNull();
  fireEvent.press(await screen.findByTestId('nav-settings'));
  fireEvent.press(await screen.findByTestId('settings-tutorial'));
  for (let step = 1; step <= 6; step++) {
    await screen.findByText(`Step ${step} of 6`);
    fireEvent.press(screen.getByTestId('tutorial-next'));
  }
  expect(screen.queryByTestId('tutorial-step')).toBeNull();
  await screen.findByTestId('home-screen');
});

test('a replay scrolls Home back to the top, where its targets are', async () => {
  await launchAppIn('single');
  const [{ instance: home }] = within(await screen.findByTestId('home-screen')).UNSAFE_getAllByType(ScrollView);
  home.scrollTo = jest.fn();
  await press('nav-settings', 'settings-tutorial');
  await waitFor(() => expect(home.scrollTo).toHaveBeenCalledWith({ y: 0, animated: false }));
});

test('a step returns to its screen when that is left, as by a browser’s Back', async () => {
  await launchAppIn('single');
  await press('nav-settings', 'settings-tutorial');
  await screen.findByText('Step 1 of 6');
  await act(async () => openTab('Settings'));
  await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('Home'));
});
