import { viewDocument } from '@react-native-documents/viewer';

import { documentViewer } from '../documentViewer';

jest.mock('@react-native-documents/viewer', () => ({
  errorCodes: { UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE' },
  isErrorWithCode: (error) => 'code' in error,
  viewDocument: jest.fn(),
}));

it('returns unsupported when no app opens PDF files', async () => {
  viewDocument.mockRejectedValue({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });

  expect(await documentViewer.viewPdf('/cache/report.pdf')).toBe('unsupported');
});

it('rejects on any other error', async () => {
  const error = { code: 'NULL_PRESENTER' };
  viewDocument.mockRejectedValue(error);

  await expect(documentViewer.viewPdf('/cache/report.pdf')).rejects.toBe(error);
});
