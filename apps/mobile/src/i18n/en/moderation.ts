import type { moderation as german } from '../de/moderation';

export const moderation: typeof german = {};
