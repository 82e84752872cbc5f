import type { operator as german } from '../de/operator';

export const operator: typeof german = {};
