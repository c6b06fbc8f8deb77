import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { buildPrivacyManifest } from './build-privacy-manifest.ts';

const MODULES_DIRECTORY = path.join(import.meta.dirname, '../../node_modules');
const MANIFEST_PATTERNS = [
  '{expo,react-native}-*/ios/PrivacyInfo.xcprivacy',
  'react-native/React{,Common}/**/PrivacyInfo.xcprivacy',
];

test('gives a reason for exactly the restricted API categories that the native libraries declare', () => {
  const libraryCategories = globSync(MANIFEST_PATTERNS, { cwd: MODULES_DIRECTORY }).flatMap(
    (filePath) =>
      readFileSync(path.join(MODULES_DIRECTORY, filePath), 'utf8').match(/NSPrivacyAccessedAPICategory\w+/g) ?? [],
  );

  const categories = buildPrivacyManifest([]).NSPrivacyAccessedAPITypes.map((entry) => entry.NSPrivacyAccessedAPIType);

  expect(new Set(categories)).toEqual(new Set(libraryCategories));
});
