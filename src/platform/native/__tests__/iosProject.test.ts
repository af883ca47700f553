import { readdirSync, readFileSync } from 'node:fs';
import plist from 'plist';

import { version } from '../../../../package.json';

const infoPlist = plist.parse(readFileSync('ios/Jobroll/Info.plist', 'utf8'));
const xcodeProject = readFileSync('ios/Jobroll.xcodeproj/project.pbxproj', 'utf8');
const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
const fontFileNames = readdirSync('assets/fonts').filter((name) => name.endsWith('.ttf'));

function readUsageDescriptions(language) {
  const text = readFileSync(`ios/Jobroll/${language}.lproj/InfoPlist.strings`, 'utf8');
  const matches = [...text.matchAll(/^"(\w+)" = "(.+)";$/gm)];
  return Object.fromEntries(matches.map(([, key, description]) => [key, description]));
}

it('has no usage description for saving to the gallery or for background location', () => {
  expect(usageKeys).toEqual([
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    // Never shown. App Store Connect requires them because linked libraries reference these APIs.
    'NSMotionUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

it.each(['en', 'es'])('has every usage description in language %s', (language) => {
  expect(Object.keys(readUsageDescriptions(language))).toEqual(usageKeys);
});

it('uses the English descriptions as the defaults', () => {
  expect(infoPlist).toMatchObject(readUsageDescriptions('en'));
});

it('hides the document directory from the Files app', () => {
  expect(infoPlist).not.toHaveProperty('UIFileSharingEnabled');
  expect(infoPlist).not.toHaveProperty('UISupportsDocumentBrowser');
});

it('runs in the background for fetch only', () => {
  expect(infoPlist.UIBackgroundModes).toEqual(['fetch']);
});

it('opens jobroll:// links', () => {
  expect(infoPlist.CFBundleURLTypes).toMatchObject([{ CFBundleURLSchemes: ['jobroll'] }]);
});

it.each(fontFileNames)('bundles and registers %s', (fileName) => {
  expect(xcodeProject).toContain(`/* ${fileName} in Resources */,`);
  expect(infoPlist.UIAppFonts).toContain(fileName);
});

it('has the version of package.json in both build configurations', () => {
  expect(xcodeProject.match(/(?<=MARKETING_VERSION = )[\d.]+/g)).toEqual([version, version]);
});
