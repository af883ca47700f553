import type { PhotoTag } from './photo';

export interface Settings {
  autoFolderEnabled: boolean;
  watermarkDefault: boolean;
  defaultTag: PhotoTag;
  uploadOnWifiOnly: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  autoFolderEnabled: true,
  watermarkDefault: true,
  defaultTag: 'none',
  uploadOnWifiOnly: false,
};
