import { useState } from 'react';

import { useAdapters } from '@/adapters/context';

/** Returns a key that lasts as long as the form, so that a retry creates nothing twice. */
export function useIdempotencyKey(): string {
  const [idempotencyKey] = useState(useAdapters().createId);
  return idempotencyKey;
}
