// Globals that Hermes lacks. `expo` comes first because it installs its own TextDecoder.
import 'expo';
import 'intl-pluralrules';
import 'react-native-get-random-values';
import '@kayahr/text-encoding/encodings/utf-16be';
import '@kayahr/text-encoding/encodings/windows-1252';
import { TextDecoder } from '@kayahr/text-encoding/no-encodings';

import { installAbortReason } from './installAbortReason';

// Expo's TextDecoder reads UTF-8 only. pdfkit's font parser creates an `ascii` decoder (an alias of
// windows-1252) at import, and a `utf-16be` decoder for font names.
Object.assign(globalThis, { TextDecoder });

installAbortReason();
