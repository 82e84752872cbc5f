import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import iconv from 'iconv-lite';
import { pick } from 'stream-json/filters/pick.js';
import { streamArray, type StreamArrayItem } from 'stream-json/streamers/stream-array.js';

/** Yields the elements of a FeatureCollection's `features` without loading the whole file. */
export async function* readFeatures(filePath: string): AsyncGenerator<unknown> {
  const items: AsyncIterable<StreamArrayItem> = pipeline(
    createReadStream(filePath),
    iconv.decodeStream('utf8'),
    pick.withParserAsStream({ filter: 'features', streamValues: false }),
    streamArray.asStream(),
    // The iteration below throws the error of any stage.
    () => {},
  );

  let featureCount = 0;
  try {
    for await (const { value } of items) {
      featureCount++;
      yield value;
    }
  } catch (cause) {
    const detail = cause instanceof Error ? cause.message : String(cause);
    throw new Error(
      `Cannot read ${filePath} as a GeoJSON FeatureCollection after ${featureCount} features: ${detail}`,
      { cause },
    );
  }
  if (featureCount === 0) {
    throw new Error(`${filePath} has no features; expected a GeoJSON FeatureCollection`);
  }
}
