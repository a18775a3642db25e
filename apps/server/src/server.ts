import type { AddressInfo } from 'node:net';
import { buildApp, type AppOptions } from './api/app';
import type { Api } from './api/api.types';
import { acceptCommands } from './command-channel';
import type { ServerContext } from './services/context';
import { startPushProcess } from './services/push-queue';
import { missingSignInSettings } from './services/sign-in';

export interface RunningServer {
  url: string;
  app: Api;
  /** Finishes the requests under way, then closes the database. */
  close(): Promise<void>;
}

/** Clients keep their connections open, which would hold a stop up, so they are cut once every request is answered. */
function closerOf(app: Api): () => Promise<void> {
  let underWay = 0;
  app.server.on('request', (_request, response) => {
    underWay++;
    response.once('close', () => underWay--);
  });
  return async () => {
    const sweep = setInterval(() => underWay === 0 && app.server.closeAllConnections(), 50);
    await app.close().finally(() => clearInterval(sweep));
  };
}

export async function startServer(context: ServerContext, options: AppOptions): Promise<RunningServer> {
  const { config, database } = context;
  const app = await buildApp(context, options);
  const close = closerOf(app);
  let stopCommands: (() => void) | undefined;
  app.addHook('onClose', async () => {
    stopCommands?.();
    await database.close();
  });

  try {
    // Opened now if it is in use, so that a newer database or a failed migration stops the start.
    if (database.exists() || missingSignInSettings(config).length === 0) {
      await Promise.all([database.connect(), startPushProcess()]);
      if (database.engine === 'embedded') stopCommands = await acceptCommands(context);
    }
    await app.listen({ host: config.HOST, port: config.PORT });
  } catch (error) {
    await app.close();
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${config.PORT} is in use. Set PORT to another.`, { cause: error });
  }

  const { address, family, port } = app.server.address() as AddressInfo;
  const host = family === 'IPv6' ? `[${address}]` : address;
  // A browser gives storage and the camera to a plain-http page only on loopback, so that is the address to print.
  const url = `http://${['0.0.0.0', '::'].includes(address) ? '127.0.0.1' : host}:${port}`;
  return { url, app, close };
}
