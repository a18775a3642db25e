import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { launchAppIn } from '../../testing/launch-app';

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
