export const townHandlers = {};
