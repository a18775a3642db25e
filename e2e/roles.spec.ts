import { signIn } from '../apps/server/src/testing';
import { addPlant, openTestDevice, syncInTurn } from '@hei/register/testing';
import { createSyncApi } from '@hei/shared';
import { chooseAccount, expect, promptSync, setBackendReachable, shown, startSynchronised } from './support';
import { syncTest as test, tap } from './support';

test.use({ viewport: { width: 360, height: 740 } });

test('a shared phone changes hands with unsent work, keeps to each role, and is told of a revocation', async ({
  page: phone,
  newDevice,
  backend,
}) => {
  const office = await openTestDevice(createSyncApi(await signIn(backend.url)), 'Inspection engineer', Date.now);
  const { items } = await addPlant(office, 1);
  await syncInTurn(office);
  const itemUrl = `${backend.url}/equipment/${items[0]}`;

  await startSynchronised(phone, backend, 'engineer');
  await setBackendReachable(phone, false);
  await phone.goto(itemUrl);
  await tap(phone, 'edit-equipment');
  await phone.getByTestId('field-description').fill('Pump motor');
  await tap(phone, 'save');
  await expect(phone.getByTestId('equipment-edit-screen')).toBeHidden();
  await tap(phone, 'sync-banner', 'sign-out');
  await expect(phone.getByText(/1 unsent change or photo is kept/)).toBeVisible();
  await tap(phone, 'confirm-accept');
  await expect(phone.getByTestId('signed-out')).toBeVisible();
  await phone.goto(itemUrl);
  await expect(phone.getByTestId('signed-out')).toBeVisible();

  await setBackendReachable(phone, true);
  await tap(phone, 'sign-in');
  await chooseAccount(phone, 'inspector');
  await expect(shown(phone, 'edit-history')).toContainText('Plant engineer (sent by Field inspector)');
  await tap(phone, 'edit-equipment');
  await expect(phone.getByText(/Only an Engineer or an Admin can .* Your role is Inspector/)).toBeVisible();
  await phone.getByText('OK', { exact: true }).click();

  const desk = await newDevice({ viewport: { width: 1280, height: 800 } });
  await startSynchronised(desk, backend, 'admin');
  await tap(desk, 'nav-settings', 'settings-people');
  const inspector = desk.getByTestId('person').filter({ hasText: 'Field inspector' });
  await expect(inspector).toContainText(/Inspector.*Browser.*Signed in · Last sync \d/);
  await inspector.getByTestId('revoke-person').click();
  await tap(desk, 'confirm-accept');
  await expect(inspector).toContainText('Revoked');

  await promptSync(phone);
  await expect(phone.getByTestId('sync-banner')).toContainText('Your access was revoked');
});
