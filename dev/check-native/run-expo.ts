import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const REPOSITORY_DIRECTORY = join(import.meta.dirname, '../..');
export const MOBILE_DIRECTORY = join(REPOSITORY_DIRECTORY, 'apps/mobile');
export const NODE_MODULES_DIRECTORY = join(REPOSITORY_DIRECTORY, 'node_modules');

export async function runExpo(projectDirectory: string, args: string[]): Promise<void> {
  const expoPath = join(NODE_MODULES_DIRECTORY, 'expo/bin/cli');
  await promisify(execFile)(process.execPath, [expoPath, ...args], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: 'https://api.example.org',
    },
  });
}
