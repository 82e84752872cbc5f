export const EXTREME_VALUES = [
  null,
  '',
  -1,
  0.5,
  2 ** 31,
  1e308,
  1e-320,
  'x'.repeat(5000),
  '2027-02-30',
  '2999-12-31',
  [],
  {},
];

/** Returns those of `inputs` whose response has a status for which `isExpected` is false. */
export async function findFailures(send, inputs, isExpected) {
  const failures = [];
  for (const input of inputs) {
    const status = await send(input);
    if (!isExpected(status))
      failures.push(
        `${status} for ${JSON.stringify(input)
          .replace(/x{99,}/, 'x…')
          .slice(0, 400)}`,
      );
  }
  return failures;
}

export function isClientError(status) {
  return status >= 400 && status < 500;
}
