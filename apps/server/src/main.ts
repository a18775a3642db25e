import { fileURLToPath } from 'node:url';
import closeWithGrace from 'close-with-grace';
import { Command } from 'commander';
import { PRODUCT_DESCRIPTION, PRODUCT_NAME, PRODUCT_VERSION } from './about';
import { restoreBackup, saveBackup } from './backups';
import { runCommand } from './command-channel';
import { describeSettings, readConfig } from './config';
import { startServer } from './server';
import { createContext } from './services/context';
import type { PeopleCommand } from './services/people';
import { missingSignInSettings } from './services/sign-in';

const WEB_ROOT = fileURLToPath(new URL('../../../dist/web', import.meta.url));
const STOP_WITHIN_MS = 15_000;

async function serve(): Promise<void> {
  const context = createContext(readConfig(process.env));
  const server = await startServer(context, { webRoot: WEB_ROOT, logStream: process.stderr });
  // A terminal's Ctrl-C arrives twice when npm or tsx passes it on, and the second must not cut the stop short.
  closeWithGrace(
    { delay: STOP_WITHIN_MS, logger: server.app.log, onSecondSignal: () => undefined },
    async ({ err }) => {
      if (err) server.app.log.fatal({ err }, 'stopping');
      await server.close();
    },
  );

  console.log(`Open ${server.url}`);
  const missing = missingSignInSettings(context.config);
  if (missing.length > 0)
    console.log(`Synchronised mode needs ${missing.join(' and ')}. The other modes work as they are.`);
}

async function managePeople(command: PeopleCommand): Promise<void> {
  console.log(await runCommand(createContext(readConfig(process.env)), command));
}

const program = new Command(PRODUCT_NAME)
  .description(PRODUCT_DESCRIPTION)
  .version(PRODUCT_VERSION)
  .showHelpAfterError()
  .addHelpText(
    'after',
    `\nSettings, as environment variables (defaults in brackets):\n${describeSettings()}\n\nHTTPS_PROXY and NO_PROXY apply when fetching Microsoft's signing keys.`,
  );
program.command('serve', { isDefault: true }).description('serve the app and its backend (the default)').action(serve);
program
  .command('people')
  .description('list everyone who has signed in, with their account ids')
  .action(() => managePeople({ action: 'list' }));
program
  .command('revoke <account-id>')
  .description('sign a person out everywhere, and keep them out')
  .action((accountId: string) => managePeople({ action: 'revoke', accountId }));
program
  .command('restore <account-id>')
  .description('let a revoked person sign in again')
  .action((accountId: string) => managePeople({ action: 'restore', accountId }));
program
  .command('backup <file>')
  .description('save the embedded database to a new file, also while it is serving')
  .action(async (file: string) => console.log(await saveBackup(readConfig(process.env), file)));
program
  .command('restore-backup <file>')
  .description('put a backup in place of the embedded database, with the server stopped')
  .action(async (file: string) => console.log(await restoreBackup(readConfig(process.env), file)));

program.parseAsync().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
