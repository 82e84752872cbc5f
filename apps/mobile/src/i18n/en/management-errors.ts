import type { managementErrors as german } from '../de/management-errors';

export const managementErrors: typeof german = {};
