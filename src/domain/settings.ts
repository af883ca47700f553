import { DEFAULT_EXPORT_OPTIONS, type ExportOptions } from './export/exportOptions';
import type { Language } from './language';
import type { PhotoTag } from './photos/photo';

export interface Settings {
  autoFolderEnabled: boolean;
  watermarkDefault: boolean;
  defaultTag: PhotoTag;
  uploadOnWifiOnly: boolean;
  /** Null follows the phone's language. */
  language: Language | null;
  exportOptions: ExportOptions;
}

export const DEFAULT_SETTINGS: Settings = {
  autoFolderEnabled: true,
  watermarkDefault: true,
  defaultTag: 'none',
  uploadOnWifiOnly: false,
  language: null,
  exportOptions: DEFAULT_EXPORT_OPTIONS,
};
