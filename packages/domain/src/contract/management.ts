export const managementContract = {};

export const venueManagementContract = {};
