import { toNestErrors } from '@hookform/resolvers';
import type { FieldError, FieldValues, Resolver } from 'react-hook-form';

type PathSegment = PropertyKey | { key: PropertyKey };

type ValidationResult<Output> =
  | { value: Output; issues?: undefined }
  | { issues: readonly { message: string; path?: readonly PathSegment[] }[] };

interface StandardSchema<Input, Output> {
  '~standard': {
    types?: { input: Input; output: Output };
    validate: (value: unknown) => ValidationResult<Output> | Promise<ValidationResult<Output>>;
  };
}

function formatPath(path: readonly PathSegment[]): string {
  return Array.from(path, (segment) =>
    String(typeof segment === 'object' ? segment.key : segment),
  ).join('.');
}

/**
 * Validates a form with an arktype schema. Metro resolves `@hookform/resolvers/standard-schema` to
 * its CommonJS build, which would bundle a second copy of react-hook-form.
 */
export function standardSchemaResolver<Input extends FieldValues, Output>(
  schema: StandardSchema<Input, Output>,
): Resolver<Input, unknown, Output> {
  return async (values, _context, options) => {
    const result = await schema['~standard'].validate(values);
    if (!result.issues) return { values: result.value, errors: {} };

    const errors: Record<string, FieldError> = {};
    for (const { message, path = [] } of result.issues) {
      errors[formatPath(path) || 'root'] ??= { type: 'validation', message };
    }
    return { values: {}, errors: toNestErrors(errors, options) };
  };
}
