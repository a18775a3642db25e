import fastify from 'fastify';
import { expect, test, vi } from 'vitest';
import { limitBytesUnderWay } from './limits';

test('a device’s requests past its allowance wait for its earlier ones, and hold up no other device', async () => {
  const app = fastify();
  app.addHook('onRequest', async (request) => void (request.sessionId = request.query.device));
  limitBytesUnderWay(app);
  const started = [];
  let answer;
  const answered = new Promise((resolve) => (answer = resolve));
  app.get('/', ({ sessionId }) => {
    started.push(sessionId);
    return answered;
  });

  const replies = Promise.all([...Array(30).fill('greedy'), 'other'].map((name) => app.inject(`/?device=${name}`)));
  await vi.waitUntil(() => started.includes('other'), { timeout: 30_000 });
  expect(started.filter((name) => name === 'greedy')).toHaveLength(12);
  answer('done');
  expect((await replies).map(({ body }) => body)).toEqual(Array(31).fill('done'));
});
