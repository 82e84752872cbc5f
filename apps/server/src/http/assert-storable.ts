import { ApiError } from '../api/api-error';

const MAX_NESTING_DEPTH = 10;
/** PostgreSQL cannot store a NUL character or an unpaired surrogate. */
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

/** Rejects input that is nested too deeply or holds text that the database would refuse. */
export function assertStorable(value: unknown, depth = 0): void {
  if (typeof value === 'string' && UNSTORABLE_CHARACTER.test(value)) {
    throw new ApiError('BAD_REQUEST', 'Input contains a NUL character or an unpaired surrogate');
  }
  if (typeof value !== 'object' || value === null) return;
  if (depth >= MAX_NESTING_DEPTH) {
    throw new ApiError('BAD_REQUEST', `Input is nested deeper than ${MAX_NESTING_DEPTH} levels`);
  }
  // `Object.values` would copy each of a route's thousands of points.
  if (Array.isArray(value)) for (const item of value) assertStorable(item, depth + 1);
  else for (const key in value) assertStorable(value[key as keyof object], depth + 1);
}
