import assert from 'node:assert/strict';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { type Platform, runCommand } from './runCommand';

const SERVER_URL = 'https://wingcue.example.com';
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'
}/hermesc`;

/** Source paths are relative to the project root, with a leading slash. */
const checkSources = (sourceMapPath: string) => {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  assert(
    sources.includes('/src/services/native/billing.ts'),
    `${sourceMapPath} does not list /src/services/native/billing.ts.`,
  );
  const toolingSources = sources.filter(source =>
    /^\/(dev|test)\//.test(source),
  );
  assert(
    toolingSources.length === 0,
    `${sourceMapPath} lists files of dev/ or test/: ${toolingSources.join(', ')}`,
  );
  return sources.length;
};

/** Builds the release bundle as Gradle and Xcode do, and returns a summary. */
export const checkBundle = async (
  platform: Platform,
  outputDirectory: string,
) => {
  const bundlePath = path.join(outputDirectory, 'index.js');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  mkdirSync(outputDirectory, { recursive: true });

  await runCommand(
    'npx',
    [
      'expo',
      'export:embed',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${path.join(outputDirectory, 'assets')}`,
    ],
    { EXPO_PUBLIC_SERVER_URL: SERVER_URL },
  );
  const moduleCount = checkSources(sourceMapPath);
  assert(
    readFileSync(bundlePath, 'utf8').includes(SERVER_URL),
    `${bundlePath} does not contain EXPO_PUBLIC_SERVER_URL=${SERVER_URL}.`,
  );

  // -output-source-map moves the debug tables out of the bytecode.
  await runCommand(HERMES_COMPILER, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(2);
  return `${megabytes} MB of Hermes bytecode from ${moduleCount} modules, none in dev/ or test/`;
};
