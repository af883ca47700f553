import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { WebSocketServer } from 'ws';

import { createTestDevice } from '../../testing/createTestDevice';

let server;
let device;

beforeEach(async () => {
  device = createTestDevice();
  server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

async function buildTransferRequest(overrides = {}) {
  const path = `${device.platform.files.cacheDirectory}/note.txt`;
  await device.platform.files.writeFile(path, Buffer.from('content'));
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    headers: {},
    path,
    signal: new AbortController().signal,
    onProgress: jest.fn(),
    ...overrides,
  };
}

async function echoBody(request, response) {
  response.writeHead(503).end(await text(request));
}

it('uploads the raw file and resolves for an error status', async () => {
  server.on('request', echoBody);
  const request = await buildTransferRequest();

  const response = await device.platform.fileTransfer.uploadFile(request);

  expect(response).toEqual({ status: 503, body: 'content' });
  expect(request.onProgress).toHaveBeenLastCalledWith('content'.length);
});

it('uploads the file as a multipart field', async () => {
  server.on('request', echoBody);

  const response = await device.platform.fileTransfer.uploadMultipart(await buildTransferRequest());

  expect(response.body).toContain('name="file"; filename="note.txt"');
});

it('writes a download to its path', async () => {
  server.on('request', (_request, response) => response.end('downloaded'));

  await device.platform.fileTransfer.downloadFile(await buildTransferRequest());

  expect(Buffer.from(device.readFile('Caches/note.txt')).toString()).toBe('downloaded');
});

it('fails a transfer in flight when the device goes offline', async () => {
  server.on('request', () => device.state.setState({ connectionType: 'offline' }));

  const upload = device.platform.fileTransfer.uploadFile(await buildTransferRequest());

  await expect(upload).rejects.toMatchObject({ code: 'ERR_NETWORK' });
});

it('cancels a transfer when its signal aborts', async () => {
  const controller = new AbortController();
  server.on('request', () => controller.abort());
  const request = await buildTransferRequest({ signal: controller.signal });

  const upload = device.platform.fileTransfer.uploadFile(request);

  await expect(upload).rejects.toMatchObject({ code: 'ERR_CANCELED' });
});

it('closes an open WebSocket when the device goes offline', async () => {
  new WebSocketServer({ server });
  const onOpen = jest.fn(() => device.state.setState({ connectionType: 'offline' }));

  await new Promise((onClose) => {
    const url = `ws://127.0.0.1:${server.address().port}`;
    device.platform.network.openWebSocket(url, { onOpen, onMessage: jest.fn(), onClose });
  });

  expect(onOpen).toHaveBeenCalledTimes(1);
});
