const { once } = require('node:events');

module.exports = async function stopBackendProcess() {
  const { backendProcess } = globalThis;
  if (!backendProcess.connected) return;
  backendProcess.disconnect();
  await once(backendProcess, 'exit');
};
