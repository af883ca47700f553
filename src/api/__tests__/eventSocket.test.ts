import { createTestDevice } from '../../../dev/testing/createTestDevice';
import { openEventSocket } from '../eventSocket';

const HEARTBEAT_INTERVAL_MS = 25_000;
const SESSION = { account: { serverUrl: 'https://photos.example.com' }, sessionToken: 'token' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function openTestSocket() {
  const { platform } = createTestDevice();
  const socket = { send: jest.fn(), close: jest.fn() };
  const openWebSocket = jest.spyOn(platform.network, 'openWebSocket').mockReturnValue(socket);
  const listeners = { onChange: jest.fn(), onClose: jest.fn() };
  const closeSocket = openEventSocket(platform, SESSION, listeners);
  const [url, socketEvents] = openWebSocket.mock.calls[0];
  socketEvents.onOpen();
  return { url, socket, socketEvents, listeners, closeSocket };
}

it('sends the token in the first message, not in the URL', () => {
  const { url, socket } = openTestSocket();

  expect(url).toBe('wss://photos.example.com/sync/events');
  expect(socket.send).toHaveBeenCalledWith('{"sessionToken":"token"}');
});

it('stays open while pings are answered', () => {
  const { socketEvents, listeners } = openTestSocket();

  for (let pingCount = 0; pingCount < 3; pingCount += 1) {
    socketEvents.onMessage('{"type":"pong"}');
    jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
  }

  expect(listeners.onClose).not.toHaveBeenCalled();
  expect(listeners.onChange).not.toHaveBeenCalled();
});

it('reports one close when a ping goes unanswered', () => {
  const { socket, socketEvents, listeners } = openTestSocket();
  socketEvents.onMessage('{"type":"changed"}');

  jest.advanceTimersByTime(2 * HEARTBEAT_INTERVAL_MS);
  expect(socket.close).toHaveBeenCalled();
  socketEvents.onClose();

  expect(listeners.onClose).toHaveBeenCalledTimes(1);
});

it('reports nothing after the caller has closed it', () => {
  const { socketEvents, listeners, closeSocket } = openTestSocket();

  closeSocket();
  socketEvents.onClose();

  expect(listeners.onClose).not.toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});
