// Builds web/dist: index.html, and content-hashed assets with their compressed
// variants. A source file names an asset as `asset:<name>`.
import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { gzipAsync } from '@gfx/zopfli';
import { build, type BuildOptions } from 'esbuild';
import subsetFont from 'subset-font';
import { minify } from 'terser';
import {
  darkColors,
  fixedColors,
  lightColors,
} from '../src/constants/themeColors';

const REPOSITORY_ROOT = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'web/dist');
const COMPRESSIBLE_EXTENSIONS = ['.js', '.css', '.svg'];
const STAGE_CHARACTERS = '0123456789:+/- ';
const CODE_CHARACTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';

const assetUrls = new Map<string, string>();

const readSource = (relativePath: string) =>
  readFileSync(path.join(REPOSITORY_ROOT, relativePath));

/** A running server reads the directory, so a file must appear complete. */
const writeOutput = (relativePath: string, contents: string | Uint8Array) => {
  const filePath = path.join(OUTPUT_DIRECTORY, relativePath);
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(temporaryPath, contents);
  renameSync(temporaryPath, filePath);
};

const writeAsset = async (assetName: string, contents: string | Buffer) => {
  const { name, ext } = path.parse(assetName);
  const hash = createHash('sha256').update(contents).digest('hex').slice(0, 10);
  const url = `/assets/${name}-${hash}${ext}`;
  writeOutput(url, contents);
  if (COMPRESSIBLE_EXTENSIONS.includes(ext)) {
    // Plain HTTP gets no Brotli, and Zopfli's gzip is 3% smaller than zlib's.
    writeOutput(`${url}.gz`, await gzipAsync(contents, {}));
    writeOutput(`${url}.br`, brotliCompressSync(contents));
  }
  assetUrls.set(assetName, url);
};

const resolveAssetUrls = (source: string) =>
  source.replace(/asset:([\w.-]+)/g, (_match, assetName: string) => {
    const url = assetUrls.get(assetName);
    if (!url) throw new Error(`Asset ${assetName} has not been built`);
    return url;
  });

const createFontSubset = (weight: 'Bold' | 'Medium', characters: string) => {
  // Declared apart, since the package's types lack the last two options.
  const options = {
    targetFormat: 'woff2' as const,
    keepFeatures: ['tnum'],
    noHinting: true,
  };
  const font = readSource(`src/assets/fonts/BarlowSemiCondensed-${weight}.ttf`);
  return subsetFont(font, characters, options);
};

const bundleSource = async (options: BuildOptions) => {
  const { outputFiles } = await build({
    ...options,
    absWorkingDir: REPOSITORY_ROOT,
    tsconfig: 'web/tsconfig.json',
    target: ['safari12', 'chrome69'],
    // Both browsers have these. esbuild counts them as missing for rare engine
    // bugs, and for later additions to Unicode.
    supported: {
      destructuring: true,
      'template-literal': true,
      'regexp-unicode-property-escapes': true,
    },
    charset: 'utf8',
    external: ['asset:*'],
    bundle: true,
    minify: true,
    legalComments: 'none',
    write: false,
  });
  return outputFiles.map(file => file.text).join('');
};

/** terser saves another 5%, and adds no syntax newer than `ecma`. */
const bundleScript = async () => {
  const bundle = await bundleSource({ entryPoints: ['web/main.ts'] });
  const { code } = await minify(bundle, {
    ecma: 2018,
    compress: { passes: 2, pure_getters: true },
  });
  if (!code) throw new Error('terser returned no code');
  return code;
};

const formatColorVariables = (colors: Record<string, string>) =>
  Object.entries(colors)
    .map(([name, color]) => `--${name}: ${color};`)
    .join('');

const bundleStyles = () =>
  bundleSource({
    stdin: {
      loader: 'css',
      resolveDir: path.join(REPOSITORY_ROOT, 'web/styles'),
      contents: `
        @import './index.css';
        :root { ${formatColorVariables({ ...lightColors, ...fixedColors })} }
        .always-dark { ${formatColorVariables(darkColors)} }
        @media (prefers-color-scheme: dark) {
          :root { ${formatColorVariables(darkColors)} }
        }`,
    },
  });

const buildWeb = async () => {
  await writeAsset('icon.svg', readSource('src/assets/icon.svg'));
  await writeAsset('chime.wav', readSource('src/assets/sounds/chime.wav'));
  await writeAsset(
    'barlow-bold.woff2',
    await createFontSubset('Bold', STAGE_CHARACTERS + CODE_CHARACTERS),
  );
  await writeAsset(
    'barlow-medium.woff2',
    await createFontSubset('Medium', STAGE_CHARACTERS),
  );
  await writeAsset('main.css', resolveAssetUrls(await bundleStyles()));
  await writeAsset('main.js', await bundleScript());
  const page = readSource('web/index.html').toString().replace(/^ +/gm, '');
  writeOutput('index.html', resolveAssetUrls(page));
};

// An unhandled rejection prints the error and exits with status 1.
void buildWeb();
