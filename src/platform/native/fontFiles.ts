import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FontFiles } from '../FontFiles';

// These are the files that the native projects ship for text: Xcode copies them to the root of the
// app bundle, and Gradle keeps them under the APK's assets/fonts.
const FONT_PATH_PREFIX = Platform.OS === 'android' ? 'fonts/' : '';

export const fontFiles: FontFiles = {
  readFont: async (name) => new File(Paths.bundle, `${FONT_PATH_PREFIX}${name}.ttf`).bytes(),
};
