import { existsSync } from 'node:fs';

/** A variable keeps its first value: the environment overrides .env, which overrides the defaults. */
export function loadEnvFiles(): void {
  for (const name of ['.env', '.env.development']) {
    const file = new URL(`../${name}`, import.meta.url);
    if (existsSync(file)) process.loadEnvFile(file);
  }
}
