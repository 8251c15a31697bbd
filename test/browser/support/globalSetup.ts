import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { serveDirectory } from './staticServer';

const repositoryRoot = path.resolve(__dirname, '../../..');

const exportPreview = (outputDirectory: string) =>
  promisify(execFile)(
    'npx',
    [
      'expo',
      'export',
      '--platform=web',
      '--no-minify',
      `--output-dir=${outputDirectory}`,
    ],
    {
      cwd: path.join(repositoryRoot, 'dev/preview'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );

const buildWeb = () =>
  promisify(execFile)('npm', ['run', 'build:web'], { cwd: repositoryRoot });

/**
 * Builds the browser display, and this run's own copy of the preview, which it
 * serves at PREVIEW_URL.
 */
export default async function setUpRun() {
  const previewDirectory = await mkdtemp(
    path.join(tmpdir(), 'wingcue-preview-'),
  );
  await Promise.all([exportPreview(previewDirectory), buildWeb()]);
  const previewServer = await serveDirectory(previewDirectory);
  process.env.PREVIEW_URL = previewServer.url;

  return async () => {
    previewServer.close();
    await rm(previewDirectory, { recursive: true });
  };
}
