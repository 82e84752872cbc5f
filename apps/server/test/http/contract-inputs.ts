import { randomUUID } from 'node:crypto';
import { traverseContractProcedures } from '@orpc/server';
import { contract } from '@restaurant-finder/domain';

import { encodePolyline } from '../../src/routing/polyline';

/** Returns each operation of the contract with the JSON Schema of its input, if it has one. */
export function listOperations() {
  const operations = [];
  traverseContractProcedures({ router: contract, path: [] }, ({ contract: procedure, path }) => {
    const { route, inputSchema } = procedure['~orpc'];
    const schema = inputSchema?.in.toJsonSchema({ fallback: (context) => context.base });
    operations.push({ name: path.join('.'), method: route.method, path: route.path, schema });
  });
  return operations;
}

/** Values for the fields whose JSON Schema does not say enough to pass validation. */
const FIELD_VALUES = {
  bbox: [49, 50, 8, 9],
  lat: 49.4077,
  lng: 8.6908,
  radiusKm: 5,
  polyline: encodePolyline([
    { lat: 49.4, lng: 8.69 },
    { lat: 49.42, lng: 8.7 },
  ]),
  properties: ['terrace'],
  withoutAllergens: ['gluten'],
  email: 'gast@example.org',
  phone: '0171 3920012',
  contactPhone: '0171 3920012',
  postcode: '69117',
  website: 'https://example.org',
  token: 'ExponentPushToken[device]',
  type: 'table',
  date: '2027-01-15',
  startDate: '2027-01-15',
  endDate: '2027-01-16',
  startsAt: '2027-01-15T12:00:00.000Z',
  endsAt: '2027-01-15T14:00:00.000Z',
  photoId: null,
  cursor: undefined,
};

/** Builds an input with every field of `schema`, which the operation accepts or nearly accepts. */
export function buildInput(schema, fieldValues, key = '') {
  const values = { ...FIELD_VALUES, ...fieldValues };
  if (key in values) return values[key];
  if (schema.anyOf) return buildInput(schema.anyOf[0], fieldValues, key);
  if (schema.enum) return schema.enum[0];
  if ('const' in schema) return schema.const;
  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties).map(([name, property]) => [
          name,
          buildInput(property, fieldValues, name),
        ]),
      );
    case 'array':
      return Array.from({ length: schema.minItems ?? 1 }, () =>
        buildInput(schema.items, fieldValues),
      );
    case 'string':
      if (/^ids?$|Ids?$|^$/.test(key)) return randomUUID();
      return /time$|^opens$|^closes$/i.test(key) ? '19:00' : 'Beispieltext';
    case 'boolean':
      return true;
    default:
      return Math.max(schema.minimum ?? 1, 1);
  }
}

/** Returns a copy of `input` for each field at any depth, in which that field is `value`. */
export function replaceEachField(input, value) {
  if (typeof input !== 'object' || input === null) return [];
  return Object.keys(input).flatMap((key) =>
    [value, ...replaceEachField(input[key], value)].map((replacement) =>
      Object.assign(structuredClone(input), { [key]: replacement }),
    ),
  );
}
