import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

export type Platform = 'ios' | 'android';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Resolves to stdout. Rejects with stderr in the message on a non-zero exit. */
export const runCommand = async (
  command: string,
  args: string[],
  variables: Record<string, string> = {},
) => {
  const { stdout } = await promisify(execFile)(command, args, {
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', ...variables },
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  return stdout;
};
