import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { launchAppIn } from '../../testing/launch-app';

test("a phone's dashboard works out its trend, and a month opens the register as it stood then", async () => {
  await launchAppIn('evaluation');
  fireEvent.press(await screen.findByTestId('home-dashboard'));
  await screen.findByText(/ since /, {}, { timeout: 60_000 });
  fireEvent.press(screen.getAllByTestId(/^trend-\d/)[0]);
  expect(await screen.findByTestId('past-equipment-value')).toHaveTextContent('33');
});
