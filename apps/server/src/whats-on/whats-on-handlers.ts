export const whatsOnHandlers = {};
