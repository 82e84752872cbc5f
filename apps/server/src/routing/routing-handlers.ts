export const routingHandlers = {};

export const corridorHandlers = {};
