import { install } from '@sinonjs/fake-timers';
import { runHistory } from './history';
import { startHost } from './host';

export interface Outcome {
  seed: number;
  events: { at: string; event: string; who: string }[];
  failure?: string;
}

// The devices, the server and the identity provider all read this one clock.
const clock = install({ now: Date.now(), toFake: ['Date'] });
const host = await startHost();

const [first, last] = process.argv.slice(2).map(Number) as [number, number];
for (let seed = first; seed <= last && process.connected; seed++) {
  const outcome: Outcome = { seed, events: [] };
  try {
    await runHistory(host, clock, seed, (event, who = '') => {
      outcome.events.push({ at: new Date().toISOString(), event, who });
    });
  } catch (error) {
    outcome.failure = (error as Error).message;
  }
  await new Promise((sent) => process.send?.(outcome, sent));
}
await host.close();
