export * from './api-client';
export * from './booking-factories';
export * from './test-database';
export * from './test-server';
export * from './user-factories';
export * from './venue-factories';
export * from './venue-values';
