import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { checkBundles } from './check-bundles';
import { checkNativeProjects } from './check-native-projects';

const outputDirectory = await mkdtemp(join(tmpdir(), 'check-native-'));
try {
  await checkNativeProjects(join(outputDirectory, 'project'));
  await checkBundles(join(outputDirectory, 'bundles'));
} finally {
  await rm(outputDirectory, { recursive: true });
}
