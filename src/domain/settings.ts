import { DEFAULT_EXPORT_OPTIONS, type ExportOptions } from './export/exportOptions';
import type { PhotoTag } from './photo';

export interface Settings {
  autoFolderEnabled: boolean;
  watermarkDefault: boolean;
  defaultTag: PhotoTag;
  uploadOnWifiOnly: boolean;
  exportOptions: ExportOptions;
}

export const DEFAULT_SETTINGS: Settings = {
  autoFolderEnabled: true,
  watermarkDefault: true,
  defaultTag: 'none',
  uploadOnWifiOnly: false,
  exportOptions: DEFAULT_EXPORT_OPTIONS,
};
