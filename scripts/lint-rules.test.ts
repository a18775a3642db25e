import { ESLint } from 'eslint';
import typescript from 'typescript-eslint';
import { expect, test } from 'vitest';
import { ROOT } from './root';

const eslint = new ESLint({ cwd: ROOT, overrideConfig: typescript.configs.disableTypeChecked });

test.each([
  ['packages/shared/src/api', '@hei/register'],
  ['packages/shared/src/api', '../../../register/src/register'],
  ['packages/shared/src/rules', '../api/client'],
  ['packages/register/src/commands', 'react'],
  ['packages/register/src/commands', 'node:fs'],
  ['packages/register/src/commands', '../../../../apps/mobile/src/App'],
  ['packages/register/src/store', '../commands/equipment'],
  ['apps/mobile/src/screens/home', '../../../../server/src/config'],
  ['apps/mobile/src/screens/home', 'expo-sqlite'],
  ['apps/mobile/src/screens/faults', '../inspection/InspectionScreen'],
  ['apps/mobile/src/screens/inspection/form', '../../faults/FaultScreen'],
  ['apps/mobile/src/features/sync', '../../screens/backup/BackupScreen'],
  ['apps/mobile/src/components', '../features/sync/SyncBadge'],
  ['apps/mobile/src/providers', '../screens/home/HomeScreen'],
  ['apps/mobile/src/platform', '../hooks/useMode'],
  ['apps/server/src/api', 'kysely'],
  ['apps/server/src/services', '@hei/register'],
  ['apps/server/src/services', '../api/app'],
  ['apps/server/src/db', '../services/sync'],
])('%s may not import %s', async (folder, name) => {
  const [{ messages }] = await eslint.lintText(`export * from '${name}';`, { filePath: `${folder}/new-file.ts` });
  expect(new Set(messages.map(({ ruleId }) => ruleId))).toEqual(new Set(['no-restricted-imports']));
});
