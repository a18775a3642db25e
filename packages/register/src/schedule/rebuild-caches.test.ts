import { expect, test } from 'vitest';
import { generateSample } from '..';
import { addLot, addPlant, inspect, openNodeDatabase, openTestRegister } from '../testing';
import { cacheContents } from '../testing/cache-contents';

async function plantCachedByOtherRules() {
  const database = openNodeDatabase();
  const register = await openTestRegister({ database });
  const plant = await addPlant(register, 10);
  const [pick] = await generateSample(register, await addLot(register, plant));
  await inspect(register, pick, 'close', 'high');
  const caches = () => cacheContents(register);
  const right = await caches();
  await database.exec(
    `UPDATE schedule SET dueOn = '2099-01-01'; UPDATE setting SET value = '"older"' WHERE name = 'cacheVersion'`,
  );
  return { database, caches, right };
}

test('a change of rules rebuilds the caches at the next launch, with progress, and only once', async () => {
  const { database, caches, right } = await plantCachedByOtherRules();
  const progress = [];
  await openTestRegister({ database, onUpgrade: (fraction) => progress.push(fraction) });
  expect(await caches()).toEqual(right);
  expect(progress[0]).toBe(0);
  expect(progress.at(-1)).toBeGreaterThan(0.5);

  await openTestRegister({ database, onUpgrade: () => expect.unreachable() });
});

test('a rebuild that is cut short starts again', async () => {
  const { database, caches, right } = await plantCachedByOtherRules();
  const onUpgrade = (fraction) => {
    if (fraction > 0.5) throw new Error('Killed');
  };
  await expect(openTestRegister({ database, onUpgrade })).rejects.toThrow('Killed');
  await openTestRegister({ database });
  expect(await caches()).toEqual(right);
});
