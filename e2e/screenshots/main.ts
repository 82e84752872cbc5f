import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { startTestRun } from '../../apps/server/test/support';
import { loadEnvFiles } from '../../dev/load-env-files';
import { type Environment, startEnvironment } from '../support/start-environment';
import { captureScreenshot } from './capture-screenshot';
import { listScreenshots } from './list-screenshots';
import { writeIndexPage } from './write-index-page';

const CONCURRENCY = 2;

// Usage: npm run screenshots -- [--output DIRECTORY] [NAME_PATTERN...]
const { values, positionals: namePatterns } = parseArgs({
  options: { output: { type: 'string', default: 'screenshots' } },
  allowPositionals: true,
});

const namePattern = new RegExp(namePatterns.join('|'));
const queue = (await listScreenshots()).filter(({ name }) => namePattern.test(name));
if (queue.length === 0) throw new Error(`No screenshot name matches ${namePattern}`);

async function drainQueue(environment: Environment): Promise<void> {
  for (let screenshot = queue.shift(); screenshot; screenshot = queue.shift()) {
    try {
      await captureScreenshot(
        environment,
        screenshot,
        join(values.output, `${screenshot.name}.png`),
      );
      console.log(screenshot.name);
    } catch (error) {
      console.error(`${screenshot.name} failed: ${error instanceof Error ? error.stack : error}`);
      process.exitCode = 1;
    }
  }
}

loadEnvFiles();
await mkdir(values.output, { recursive: true });
const dropDatabases = startTestRun();
try {
  const environment = await startEnvironment();
  await Promise.all(Array.from({ length: CONCURRENCY }, () => drainQueue(environment)));
  await environment.stop();
} finally {
  await dropDatabases();
}
console.log(await writeIndexPage(values.output));
