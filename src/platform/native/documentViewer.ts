import { errorCodes, isErrorWithCode, viewDocument } from '@react-native-documents/viewer';

import type { DocumentViewer } from '../DocumentViewer';
import { convertPathToUri } from './fileUri';

export const documentViewer: DocumentViewer = {
  async viewPdf(path) {
    try {
      await viewDocument({ uri: convertPathToUri(path), mimeType: 'application/pdf' });
      return 'opened';
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.UNABLE_TO_OPEN_FILE_TYPE) {
        return 'unsupported';
      }
      throw error;
    }
  },
};
