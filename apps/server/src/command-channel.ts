import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { FolderInUse } from './db/folder-lock';
import type { ServerContext } from './services/context';
import { runPeopleCommand, type PeopleCommand } from './services/people';

type Command = PeopleCommand | { action: 'copy'; folder: string };

async function carryOut({ database }: ServerContext, command: Command): Promise<string> {
  if (!database.exists()) throw new Error("There is no database here. Set the server's DATA_DIR or DATABASE_URL.");
  if (command.action !== 'copy') return runPeopleCommand(database, command);
  await database.copyTo(command.folder);
  return `Copied to ${command.folder}`;
}

const addressFile = ({ config }: ServerContext): string => join(config.DATA_DIR, 'commands.url');

/**
 * Only one process can open an embedded database, so its server runs the command line's commands. They come to a
 * loopback address with a random path, which only the owner of the data folder can read. Returns the way to stop.
 */
export async function acceptCommands(context: ServerContext): Promise<() => void> {
  const path = `/${randomBytes(32).toString('hex')}`;
  const listener = createServer((request, response) => {
    if (request.url !== path) return void response.writeHead(404).end();
    json(request)
      .then((command) => carryOut(context, command as Command))
      .then(
        (output) => response.end(output),
        (error: Error) => response.writeHead(400).end(error.message),
      );
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  const { port } = listener.address() as AddressInfo;
  writeFileSync(addressFile(context), `http://127.0.0.1:${port}${path}`, { mode: 0o600 });

  return () => {
    rmSync(addressFile(context), { force: true });
    listener.close().closeAllConnections();
  };
}

/** Runs a command on the database, or hands it to the server that holds the database. */
export async function runCommand(context: ServerContext, command: Command): Promise<string> {
  try {
    return await carryOut(context, command);
  } catch (error) {
    if (!(error instanceof FolderInUse && existsSync(addressFile(context)))) throw error;
    const response = await fetch(readFileSync(addressFile(context), 'utf8'), {
      method: 'POST',
      body: JSON.stringify(command),
    });
    if (!response.ok) throw new Error(await response.text(), { cause: error });
    return await response.text();
  } finally {
    await context.database.close();
  }
}
