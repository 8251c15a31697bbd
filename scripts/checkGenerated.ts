import { spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

const GENERATED_PATHS = [
  'src/api/schema.ts',
  'server/api/api.gen.go',
  'server/internal/legal/licences.json',
];

const originals = GENERATED_PATHS.map(path => ({
  path,
  content: readFileSync(path),
}));

const { status } = spawnSync('npm', ['run', '--silent', 'generate'], {
  stdio: ['ignore', 'ignore', 'inherit'],
});
if (status !== 0) {
  console.error(`npm run generate failed with exit code ${status}.`);
  process.exitCode = 1;
}

for (const { path, content } of originals) {
  if (content.equals(readFileSync(path))) continue;
  // A check leaves the work tree as it found it.
  writeFileSync(path, content);
  console.error(`${path} is out of date. Run: npm run generate`);
  process.exitCode = 1;
}
