import { createTestDevice } from '../../../dev/testing/createTestDevice';
import { requestJson } from '../ApiClient';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startUnansweredRequest() {
  const { platform } = createTestDevice();
  const httpAdapter = jest
    .spyOn(platform.network, 'httpAdapter')
    .mockImplementation(
      ({ signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
    );
  const client = { platform, serverUrl: '', headers: {} };
  const failure = requestJson(client, { method: 'GET', url: '/sync' }).catch((error) => error);
  await jest.advanceTimersByTimeAsync(0);
  return { failure, request: httpAdapter.mock.calls[0][0] };
}

it('needs a connection after 10 s without a reply', async () => {
  const { failure } = await startUnansweredRequest();

  jest.advanceTimersByTime(10_000);

  expect(await failure).toMatchObject({ code: 'needs_connection' });
});

it('keeps waiting while a slow reply arrives', async () => {
  const { request } = await startUnansweredRequest();

  jest.advanceTimersByTime(9000);
  request.onDownloadProgress();
  jest.advanceTimersByTime(9000);

  expect(request.signal.aborted).toBe(false);
});
