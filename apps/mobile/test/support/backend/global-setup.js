const { fork } = require('node:child_process');
const { join } = require('node:path');

/** The server cannot run inside Jest's React Native environment, so it gets its own process. */
module.exports = async function startBackendProcess() {
  const backendProcess = fork(join(__dirname, 'main.mts'), { execArgv: ['--import', 'tsx'] });
  process.env.TEST_BACKEND_URL = await new Promise((resolve, reject) => {
    backendProcess.once('message', resolve);
    backendProcess.once('exit', (code) =>
      reject(new Error(`The backend exited with code ${code}`)),
    );
  });
  globalThis.backendProcess = backendProcess;
  // The app must show Berlin times on a phone in any zone.
  process.env.TZ = 'America/Los_Angeles';
};
