import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { MOBILE_DIRECTORY, runExpo } from './run-expo';

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 6_000_000;
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const FORBIDDEN_MODULE_PATH =
  /^\/(dev|e2e|bench|apps\/server|apps\/mobile\/test)\/|\/node_modules\/(maplibre-gl|react-native-web)\//;
/** Proves that the source map's paths have the form that FORBIDDEN_MODULE_PATH expects. */
const EXPECTED_MODULE_PATH = '/apps/mobile/src/adapters/native/map-view.tsx';

export async function checkBundles(outputDirectory: string): Promise<void> {
  await runExpo(MOBILE_DIRECTORY, [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);
  const metadata = JSON.parse(await readFile(join(outputDirectory, 'metadata.json'), 'utf8'));

  const oversizedPlatforms: string[] = [];
  for (const platform of PLATFORMS) {
    const bundlePath = join(outputDirectory, metadata.fileMetadata[platform].bundle);
    const bundle = await readFile(bundlePath);
    const sourceMap = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));
    const modulePaths: string[] = sourceMap.sources;
    console.log(`${platform}: ${modulePaths.length} modules, ${bundle.length} bytes`);

    assert.equal(bundle.toString('hex', 0, 8), HERMES_MAGIC_NUMBER, 'Expected Hermes bytecode');
    assert.ok(modulePaths.includes(EXPECTED_MODULE_PATH), `Expected ${EXPECTED_MODULE_PATH}`);
    assert.deepEqual(
      modulePaths.filter((path) => FORBIDDEN_MODULE_PATH.test(path)),
      [],
      `The ${platform} bundle contains dev or browser modules`,
    );
    if (bundle.length > MAX_BUNDLE_BYTES) oversizedPlatforms.push(platform);
  }
  assert.deepEqual(oversizedPlatforms, [], `A bundle exceeds ${MAX_BUNDLE_BYTES} bytes`);
}
