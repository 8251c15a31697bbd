import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { type Platform, runCommand } from './runCommand';

type NativePackage = { name: string; directory: string };
type Manifest = {
  dependencies: Record<string, string>;
  codegenConfig?: { name: string };
};
type ReactNativeConfig = {
  dependencies: Record<string, { platforms: Record<Platform, unknown> }>;
};
type ExpoResolution = { modules: { packageName: string }[] };

const readManifest = (directory: string): Manifest =>
  JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));

const hasNativeCode = (directory: string, platform: Platform) =>
  platform === 'android'
    ? existsSync(path.join(directory, 'android'))
    : [directory, path.join(directory, 'ios')]
        .filter(existsSync)
        .some(candidate =>
          readdirSync(candidate).some(file => file.endsWith('.podspec')),
        );

/** The direct dependencies and local modules that have code for `platform`. */
export const listNativePackages = (platform: Platform): NativePackage[] =>
  [
    ...Object.keys(readManifest('.').dependencies)
      .filter(name => name !== 'react-native')
      .map(name => ({ name, directory: path.join('node_modules', name) })),
    ...readdirSync('modules', { withFileTypes: true })
      .filter(entry => entry.isDirectory())
      .map(({ name }) => ({ name, directory: path.join('modules', name) })),
  ].filter(({ directory }) => hasNativeCode(directory, platform));

const queryAutolinking = async (command: string, platform: string) =>
  JSON.parse(
    await runCommand('npx', [
      'expo-modules-autolinking',
      command,
      '--json',
      `--platform=${platform}`,
    ]),
  );

export const checkAutolinking = async (platform: Platform) => {
  const config: ReactNativeConfig = await queryAutolinking(
    'react-native-config',
    platform,
  );
  const resolution: ExpoResolution = await queryAutolinking(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );

  const packageNames = listNativePackages(platform).map(({ name }) => name);
  const unlinkedNames = packageNames.filter(
    name =>
      !config.dependencies[name]?.platforms[platform] &&
      !resolution.modules.some(({ packageName }) => packageName === name),
  );
  assert(
    unlinkedNames.length === 0,
    `Not autolinked on ${platform}: ${unlinkedNames.join(', ')}`,
  );
  return `${packageNames.length} native packages autolinked`;
};

export const checkCodegen = async (
  platform: Platform,
  outputDirectory: string,
) => {
  await runCommand(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);

  const outputPaths = readdirSync(outputDirectory, {
    recursive: true,
    encoding: 'utf8',
  });
  const specNames = listNativePackages(platform)
    .filter(({ directory }) => directory.startsWith('node_modules'))
    .flatMap(
      ({ directory }) => readManifest(directory).codegenConfig?.name ?? [],
    );
  const missingNames = specNames.filter(
    name => !outputPaths.some(outputPath => outputPath.includes(name)),
  );
  assert(
    missingNames.length === 0,
    `Codegen wrote nothing on ${platform} for: ${missingNames.join(', ')}`,
  );
  return `codegen ran for ${specNames.length} specs`;
};
