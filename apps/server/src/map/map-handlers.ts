export const mapHandlers = {};
