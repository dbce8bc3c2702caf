import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createHttpSmsSender } from '../src/sms/httpSmsSender';

async function createSender(handleRequest: RequestListener, timeoutMs?: number) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;
  return createHttpSmsSender({ url, token: 'secret', timeoutMs });
}

test('posts the number and the text with the bearer token', async () => {
  const recordRequest = vi.fn();
  const sender = await createSender(async (request, response) => {
    recordRequest(request.method, request.headers.authorization, await json(request));
    response.end();
  });

  await sender.sendSms('+84912345678', 'Mã "123456"');

  expect(recordRequest.mock.calls).toEqual([
    ['POST', 'Bearer secret', { to: '+84912345678', text: 'Mã "123456"' }],
  ]);
});

test('a refusal rejects with the status only, although the reply repeats the message', async () => {
  const sender = await createSender((request, response) => request.pipe(response.writeHead(502)));

  await expect(sender.sendSms('+84912345678', '123456')).rejects.toEqual(
    new Error('SMS gateway responded with HTTP 502'),
  );
});

test('a gateway that never answers rejects after the timeout', async () => {
  const sender = await createSender(() => {}, 50);

  await expect(sender.sendSms('+84912345678', '123456')).rejects.toMatchObject({
    name: 'TimeoutError',
  });
});
