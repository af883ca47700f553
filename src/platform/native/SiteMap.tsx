import type { Platform } from '../Platform';

// Android's map needs a Google key and crashes without one. iOS resolves SiteMap.ios.tsx instead.
export const SiteMap: Platform['SiteMap'] = null;
