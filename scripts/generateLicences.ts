// Writes the data of the server's /legal/licences page. The output depends only
// on the lock files and the fonts, never on the machine that runs this script.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

type Component = { name: string; text: string };

type LockEntry = {
  license?: string;
  dev?: boolean;
  devOptional?: boolean;
  optional?: boolean;
  link?: boolean;
};

const rootDirectory = path.resolve(__dirname, '..');
const outputPath = path.join(
  rootDirectory,
  'server/internal/legal/licences.json',
);
const licenceFilePattern = /^(licen[cs]e|unlicense|copying|notice)([._-].*)?$/i;
const fontLicenceSuffix = '-OFL.txt';

const readText = (filePath: string): string =>
  readFileSync(filePath, 'utf8').replace(/\r\n?/g, '\n').trim();

const readLicenceFiles = (directory: string): string =>
  readdirSync(directory, { withFileTypes: true })
    .filter(entry => entry.isFile() && licenceFilePattern.test(entry.name))
    .map(entry => entry.name)
    .sort()
    .map(name => readText(path.join(directory, name)))
    .join('\n\n');

const listFonts = (): Component[] => {
  const directory = path.join(rootDirectory, 'src/assets/fonts');
  return readdirSync(directory)
    .filter(fileName => fileName.endsWith(fontLicenceSuffix))
    .map(fileName => ({
      name: path
        .basename(fileName, fontLicenceSuffix)
        .replace(/([a-z])([A-Z])/g, '$1 $2'),
      text: readText(path.join(directory, fileName)),
    }));
};

/** Omits optional packages: they are build tools' binaries for one platform. */
const listNpmPackages = (): Component[] => {
  const lock: { packages: Record<string, LockEntry> } = JSON.parse(
    readText(path.join(rootDirectory, 'package-lock.json')),
  );
  return Object.entries(lock.packages)
    .filter(([location]) => location.startsWith('node_modules/'))
    .filter(
      ([, entry]) =>
        !entry.dev && !entry.devOptional && !entry.optional && !entry.link,
    )
    .map(([location, entry]) => {
      const name = location.replace(/^.*node_modules\//, '');
      const text = readLicenceFiles(path.join(rootDirectory, location));
      if (!text && !entry.license) {
        throw new Error(`npm package ${name} declares no licence`);
      }
      return {
        name,
        text: text || `Published under the ${entry.license} licence.`,
      };
    });
};

/** Lists the modules that the Dockerfile's build links into the server. */
const listGoModules = (): Component[] => {
  const format =
    '{{with .Module}}{{if not .Main}}{{.Path}}\t{{.Dir}}{{end}}{{end}}';
  const output = execFileSync(
    'go',
    ['list', '-deps', '-f', format, './cmd/server'],
    {
      cwd: path.join(rootDirectory, 'server'),
      env: { ...process.env, GOOS: 'linux', GOARCH: 'amd64', CGO_ENABLED: '0' },
      encoding: 'utf8',
    },
  );
  return [...new Set(output.split('\n').filter(Boolean))].flatMap(line => {
    const [name = '', directory = ''] = line.split('\t');
    const text = readLicenceFiles(directory);
    if (!text) {
      throw new Error(`Go module ${name} has no licence file in ${directory}`);
    }
    // Go has this module's licence, and not every GOROOT holds a copy.
    const names = name === 'golang.org/x/sys' ? ['Go', name] : [name];
    return names.map(componentName => ({ name: componentName, text }));
  });
};

/** Groups components that have one licence text, in code unit order. */
const buildSection = (title: string, components: Component[]) => {
  const namesByText = new Map<string, Set<string>>();
  const getSortKey = ({ name, text }: Component) =>
    `${name.toLowerCase()}\n${text}`;
  components.sort((a, b) => (getSortKey(a) < getSortKey(b) ? -1 : 1));
  for (const { name, text } of components) {
    namesByText.set(
      text,
      (namesByText.get(text) ?? new Set<string>()).add(name),
    );
  }
  return {
    title,
    licences: [...namesByText].map(([text, names]) => ({
      names: [...names],
      text,
    })),
  };
};

const sections = [
  buildSection('Fonts', listFonts()),
  buildSection('App and its build tools', listNpmPackages()),
  buildSection('Server', listGoModules()),
];
writeFileSync(outputPath, `${JSON.stringify(sections, null, 2)}\n`);
