export const managementHandlers = {};

export const venueManagementHandlers = {};
