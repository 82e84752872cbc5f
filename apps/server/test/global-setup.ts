export { startTestRun as setup } from './support/test-database';
