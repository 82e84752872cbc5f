export const routingContract = {};

export const corridorContract = {};
