import { expect, test } from '@jest/globals';
import { getHomeCounts } from '@hei/register';
import { storedData } from '../testing/device';
import { devicePlatform } from './device-platform';
import { ModeMachine } from './mode-machine';

test('Evaluation loads the sample plant, and a reset leaves nothing', async () => {
  const machine = new ModeMachine(devicePlatform);
  await machine.launch();
  await machine.choose('evaluation');
  expect(machine.state).toMatchObject({ phase: 'open' });
  expect((await getHomeCounts(machine.state.register)).equipment).toBeGreaterThan(0);
  await machine.reset();
  expect(machine.state).toEqual({ phase: 'choosing' });
  expect(storedData()).toEqual({});
});
