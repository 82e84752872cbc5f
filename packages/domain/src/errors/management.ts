export const MANAGEMENT_ERROR_STATUSES = {} as const;
