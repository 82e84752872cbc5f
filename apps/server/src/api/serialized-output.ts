import type { Page } from '@restaurant-finder/domain';

/** The JSON text of a response, which the route sends as it is. */
export class SerializedOutput {
  constructor(readonly json: string) {}
}

/** Adds `fields` to the non-empty JSON object in `objectJson`, without parsing it. */
export function appendJsonFields(objectJson: string, fields: object): string {
  return `${objectJson.slice(0, -1)},${JSON.stringify(fields).slice(1)}`;
}

/**
 * Joins the JSON texts of the items into the output of a list operation. For stored summaries this
 * saves parsing and serializing them again. Only the route may read the result.
 */
export function serializePage<Item>({ items, nextCursor }: Page<string>): Page<Item> {
  const json = `{"items":[${items.join(',')}],"nextCursor":${JSON.stringify(nextCursor)}}`;
  return new SerializedOutput(json) as unknown as Page<Item>;
}
