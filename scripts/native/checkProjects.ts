import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { listNativePackages } from './checkLinking';

const APP_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const FONT_DIRECTORY = 'src/assets/fonts';
const IOS_FONT_LIST_PATHS = [
  'ios/Wingcue/Info.plist',
  'ios/Wingcue.xcodeproj/project.pbxproj',
];

const readPermissions = (manifestPath: string) =>
  Array.from(
    readFileSync(manifestPath, 'utf8').matchAll(
      /<uses-permission\s[^>]*?android:name="([^"]+)"/g,
    ),
    ([, permission]) => permission,
  );

/** Gradle merges a library's permissions silently, so each needs a decision. */
export const checkAndroidPermissions = () => {
  const reviewedPermissions = readPermissions(APP_MANIFEST_PATH);
  const unreviewedPermissions = listNativePackages('android')
    .map(({ directory }) =>
      path.join(directory, 'android/src/main/AndroidManifest.xml'),
    )
    .filter(existsSync)
    .flatMap(readPermissions)
    .filter(permission => !reviewedPermissions.includes(permission));
  assert(
    unreviewedPermissions.length === 0,
    `Declare or remove in ${APP_MANIFEST_PATH}: ${unreviewedPermissions.join(', ')}`,
  );
  return "every library's permission is declared or removed";
};

/** Android packages the whole directory, but Xcode needs each file listed. */
export const checkIosFonts = () => {
  const fontFiles = readdirSync(FONT_DIRECTORY).filter(file =>
    file.endsWith('.ttf'),
  );
  for (const listPath of IOS_FONT_LIST_PATHS) {
    const contents = readFileSync(listPath, 'utf8');
    const missingFiles = fontFiles.filter(file => !contents.includes(file));
    assert(
      missingFiles.length === 0,
      `${listPath} does not list: ${missingFiles.join(', ')}`,
    );
  }
  return `${fontFiles.length} fonts registered`;
};
