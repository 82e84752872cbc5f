export * from '../../../server/test/support/venue-values';
export { renderApp, setTime } from './render-app';
export { createApiClient, server } from './server';
