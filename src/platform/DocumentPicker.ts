export interface DocumentPicker {
  /** Resolves to the absolute path of a cached copy of a PNG or JPEG, or null when cancelled. */
  pickImage: () => Promise<string | null>;
}
