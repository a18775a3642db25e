import { setImmediate as nextTurn } from 'node:timers/promises';
import { REQUEST_TIMEOUT_MS, type PushReply } from '@hei/shared';
import { AxiosError, type AxiosAdapter, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import type { World } from './world.types';

const FATES = {
  delivered: 80,
  'lost request': 4,
  'delayed request': 3,
  'repeated request': 5,
  'lost reply': 6,
  'token refused': 3,
  'server died mid-request': 2,
};

export interface Connection {
  adapter: AxiosAdapter;
  offline: boolean;
  /** Resolves once no request is on its way. */
  drained(): Promise<unknown>;
}

type Request = InternalAxiosRequestConfig;

async function deliver({ host, ledger }: World, config: Request, headers?: object): Promise<AxiosResponse> {
  const query = Object.entries(config.params ?? {}).filter(([, value]) => value !== undefined);
  const response = await host.inject({
    method: config.method as 'GET',
    url: config.url,
    query: Object.fromEntries(query.map(([name, value]) => [name, String(value)])),
    headers: { ...(config.headers.toJSON(true) as Record<string, string>), ...headers },
    payload: config.data instanceof ArrayBuffer ? Buffer.from(config.data) : config.data,
  });
  const { statusCode: status, statusMessage: statusText } = response;
  if (status === 500) ledger.violations.push(`${config.url} failed with 500.`);
  if (status === 200 && config.url === '/sync/push') {
    ledger.noteReply(JSON.parse(config.data).entries, response.json<PushReply>());
  }
  const data = config.responseType === 'arraybuffer' ? new Uint8Array(response.rawPayload).buffer : response.body;
  return { status, statusText, data, headers: {}, config };
}

function timeOut(world: World): never {
  world.wait(REQUEST_TIMEOUT_MS);
  throw new AxiosError('timeout', AxiosError.ETIMEDOUT);
}

async function tempt(world: World, who: string, config: Request): Promise<AxiosResponse> {
  const { dice, host } = world;
  // A history holds few records, so it takes small pages and batches to reach their edges.
  if (config.url === '/sync/pull' && dice.chance(50)) {
    config.params = { ...config.params, limit: Math.min(config.params.limit, dice.between(1, 12)) };
  }
  if (config.url === '/sync/push' && dice.chance(25) && JSON.parse(config.data).entries.length > 1) {
    world.note('batch refused by a proxy', who);
    return { status: 413, statusText: '', data: '', headers: {}, config };
  }

  const fate = dice.weighted(FATES);
  if (fate !== 'delivered') world.note(fate, `${who} ${config.url}`);
  if (fate === 'delayed request') world.delayed.push(() => deliver(world, config));
  if (fate === 'delayed request' || fate === 'lost request') timeOut(world);
  if (fate === 'repeated request') await deliver(world, config);
  if (fate === 'server died mid-request') host.failAtQuery(dice.between(1, 7));
  const response = await deliver(world, config, fate === 'token refused' ? { authorization: 'Bearer altered' } : {});
  host.failAtQuery(undefined);
  if (dice.chance(20)) await world.meanwhile();
  return fate === 'lost reply' ? timeOut(world) : response;
}

/** Carries one device's requests to the server, when it does. */
export function connect(world: World, who: string): Connection {
  let last: Promise<unknown> = Promise.resolve();

  async function carry(config: Request): Promise<AxiosResponse> {
    // The device first finishes whatever it can do without the reply, which makes the order of events repeatable.
    await nextTurn();
    world.wait(world.dice.between(0, 200));
    if (world.calm) return deliver(world, config);
    if (connection.offline || config.signal?.aborted) throw new AxiosError('offline', AxiosError.ERR_NETWORK);
    return config.url?.startsWith('/auth/') && config.url !== '/auth/refresh'
      ? deliver(world, config)
      : tempt(world, who, config);
  }

  const connection: Connection = {
    offline: false,
    adapter(config) {
      const response = carry(config);
      last = Promise.allSettled([last, response]);
      return response;
    },
    async drained() {
      // A failed request can be followed by another, such as a refresh.
      for (let awaited; awaited !== last; await nextTurn()) await (awaited = last);
    },
  };
  return connection;
}
