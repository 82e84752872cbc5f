import { type } from 'arktype';

import { BoundingBox, Latitude, Longitude } from './primitives';

// A GET operation receives every value as text. Narrow these with `.to(schema)`.
export const QueryNumber = type('number | string.numeric.parse');
export const QueryBoolean = type('boolean | string.boolean.parse');
/** Accepts `key[0]=a&key[1]=b`, `key=a&key=b` and `key=a,b`. */
export const QueryList = type('string | string[]').pipe((value) =>
  typeof value === 'string' ? value.split(',').filter(Boolean) : value,
);

export const QueryCoordinates = type({
  lat: QueryNumber.to(Latitude),
  lng: QueryNumber.to(Longitude),
});

export const QueryBoundingBox = type('string | (string | number)[]')
  .pipe((value) => (typeof value === 'string' ? value.split(',') : value))
  .to(QueryNumber.array())
  .to(BoundingBox);
