export const SEGMENTS = ['now', 'later', 'events'] as const;

export type Segment = (typeof SEGMENTS)[number];
