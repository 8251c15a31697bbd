// Checks what can be checked of the phone builds without Xcode or the Android SDK.
import { rmSync } from 'node:fs';
import path from 'node:path';
import { checkBundle } from './native/checkBundle';
import { checkAutolinking, checkCodegen } from './native/checkLinking';
import { checkAndroidPermissions, checkIosFonts } from './native/checkProjects';

const OUTPUT_DIRECTORY = 'out/native';

const runChecks = async () => {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  console.log(`ios: ${checkIosFonts()}`);
  console.log(`android: ${checkAndroidPermissions()}`);

  for (const platform of ['ios', 'android'] as const) {
    const directory = path.join(OUTPUT_DIRECTORY, platform);
    const printResult = (summary: string) =>
      console.log(`${platform}: ${summary}`);
    printResult(await checkAutolinking(platform));
    printResult(await checkCodegen(platform, path.join(directory, 'codegen')));
    printResult(await checkBundle(platform, directory));
  }
};

runChecks().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
