import { XMLParser } from 'fast-xml-parser';
import { readFileSync } from 'node:fs';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});

function readXml(relativePath) {
  return parser.parse(readFileSync(`android/app/src/main/${relativePath}`, 'utf8'));
}

const { manifest } = readXml('AndroidManifest.xml');

it('declares permissions for foreground location, the camera and the internet only', () => {
  const declaredPermissions = manifest['uses-permission'].filter(({ node }) => node !== 'remove');

  expect(declaredPermissions.map(({ name }) => name)).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
  ]);
});

it.each([
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_MEDIA_LOCATION',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'WRITE_EXTERNAL_STORAGE',
])('removes %s when a library declares it', (permission) => {
  expect(manifest['uses-permission']).toContainEqual({
    name: `android.permission.${permission}`,
    node: 'remove',
  });
});

it('turns backup off on Android 11 and earlier', () => {
  expect(manifest.application.allowBackup).toBe('false');
});

it('excludes the private files from cloud backup on Android 12 and later', () => {
  const rules = readXml('res/xml/data_extraction_rules.xml')['data-extraction-rules'];

  expect(manifest.application.dataExtractionRules).toBe('@xml/data_extraction_rules');
  expect(rules['cloud-backup'].exclude).toContainEqual({ domain: 'file', path: '.' });
});

it('does not enable cleartext traffic in release builds', () => {
  expect(manifest.application).not.toHaveProperty('usesCleartextTraffic');
});

it('opens jobroll:// links', () => {
  expect(manifest.application.activity['intent-filter']).toContainEqual({
    action: { name: 'android.intent.action.VIEW' },
    category: [
      { name: 'android.intent.category.DEFAULT' },
      { name: 'android.intent.category.BROWSABLE' },
    ],
    data: { scheme: 'jobroll' },
  });
});
