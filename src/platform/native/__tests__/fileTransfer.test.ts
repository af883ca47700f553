import { File, UploadType } from 'expo-file-system';

import { fileTransfer } from '../fileTransfer';

jest.mock('expo-file-system', () => ({
  File: Object.assign(jest.fn(), { downloadFileAsync: jest.fn() }),
  UploadType: { BINARY_CONTENT: 0, MULTIPART: 1 },
}));

const upload = jest.fn();

function buildRequest(overrides) {
  return {
    url: 'https://jobroll.example/photos/1/file',
    headers: { Authorization: 'Bearer token' },
    path: '/documents/photo.jpg',
    signal: new AbortController().signal,
    onProgress: jest.fn(),
    ...overrides,
  };
}

function getUploadOptions() {
  return upload.mock.lastCall[1];
}

beforeEach(() => {
  File.mockImplementation(() => ({ upload }));
  upload.mockResolvedValue({ status: 200, body: '{}' });
});

describe('uploadFile', () => {
  it('sends the file as the raw body of a cancellable PUT', async () => {
    const request = buildRequest();

    await fileTransfer.uploadFile(request);

    expect(getUploadOptions()).toMatchObject({
      httpMethod: 'PUT',
      uploadType: UploadType.BINARY_CONTENT,
      headers: request.headers,
      signal: request.signal,
    });
  });

  it.each([
    ['background', true],
    ['foreground', false],
  ])(
    'uses a %s session when continuesInBackground is %p',
    async (expected, continuesInBackground) => {
      await fileTransfer.uploadFile(buildRequest({ continuesInBackground }));

      expect(getUploadOptions().sessionType).toBe(expected);
    },
  );

  it('reports the bytes sent', async () => {
    const request = buildRequest();
    await fileTransfer.uploadFile(request);

    getUploadOptions().onProgress({ bytesSent: 10, totalBytes: 40 });

    expect(request.onProgress).toHaveBeenCalledWith(10);
  });
});

describe('uploadMultipart', () => {
  it('sends the file in the field named file', async () => {
    await fileTransfer.uploadMultipart(buildRequest());

    expect(getUploadOptions()).toMatchObject({
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
    });
  });
});

describe('downloadFile', () => {
  it('returns 200 when the file is written', async () => {
    File.downloadFileAsync.mockResolvedValue({});

    expect(await fileTransfer.downloadFile(buildRequest())).toEqual({ status: 200 });
  });

  it.each([
    ['iOS', 'Unable to download a file: response has status 404'],
    ['Android', 'Call has been rejected.\n→ Caused by: response has status: 404'],
  ])('reads the HTTP status from the %s error message', async (_system, message) => {
    File.downloadFileAsync.mockRejectedValue(new Error(message));

    expect(await fileTransfer.downloadFile(buildRequest())).toEqual({ status: 404 });
  });

  it('rejects on a network error', async () => {
    const error = new Error('Unable to download a file: The request timed out.');
    File.downloadFileAsync.mockRejectedValue(error);

    await expect(fileTransfer.downloadFile(buildRequest())).rejects.toBe(error);
  });
});
