import type { ApiClient } from '@restaurant-finder/domain';

type Operations = Record<string, Record<string, (input: unknown) => Promise<unknown>>>;

/** `operationName` has the form "venues.get". */
export function callOperation(api: ApiClient, operationName: string, input: unknown) {
  const [groupName, name] = operationName.split('.');
  return (api as unknown as Operations)[groupName!]![name!]!(input);
}
