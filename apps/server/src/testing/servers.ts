import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { readConfig } from '../config';
import { startServer, type RunningServer } from '../server';
import { createContext, type ServerContext } from '../services/context';

type Env = Record<string, string>;

const ROOT = fileURLToPath(new URL('../../../..', import.meta.url));
export const MAIN_ARGUMENTS = ['--import', 'tsx', join(ROOT, 'apps/server/src/main.ts')];

export interface TestServer extends RunningServer {
  context: ServerContext;
  logs: string[];
}

/** The real server, in this process, on a free port. With no DATA_DIR it gets a folder that `close` removes. */
export async function startTestServer(env: Env, webRoot = join(ROOT, 'dist/web')): Promise<TestServer> {
  const scratch = mkdtempSync(join(tmpdir(), 'hei-server-'));
  const context = createContext(readConfig({ PORT: '0', DATA_DIR: scratch, LOG_LEVEL: 'error', ...env }));
  const logs: string[] = [];
  const removeScratch = (): void => rmSync(scratch, { recursive: true, force: true });
  const server = await startServer(context, { webRoot, logStream: { write: (line) => logs.push(line) } }).catch(
    (error) => {
      removeScratch();
      throw error;
    },
  );
  return { ...server, context, logs, close: () => server.close().finally(removeScratch) };
}

export interface ServerProcess {
  url: string;
  pid: number;
  /** Gives the exit code. */
  stop(signal?: 'SIGTERM' | 'SIGKILL'): Promise<number | null>;
}

/** The real command, in a process of its own. Give it a DATABASE_URL or a DATA_DIR, and a PORT to restart it in place. */
export async function spawnServer(
  env: Env & ({ DATABASE_URL: string } | { DATA_DIR: string }),
  nodeArguments = MAIN_ARGUMENTS,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, { cwd: ROOT, env: { PORT: '0', LOG_LEVEL: 'error', ...env } });
  const exited = once(child, 'close');
  let errors = '';
  child.stderr.on('data', (chunk) => (errors += chunk));

  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.once('data', (chunk) => resolve(/http:\S+/.exec(String(chunk))![0]));
    void exited.then(() => reject(new Error(`The server did not start: ${errors}`)));
  });
  return {
    url,
    pid: child.pid!,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
