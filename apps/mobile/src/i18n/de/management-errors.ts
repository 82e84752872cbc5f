export const managementErrors = {};
