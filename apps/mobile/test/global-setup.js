const { fork } = require('node:child_process');
const events = require('node:events');

module.exports = async function startBackendHost() {
  const host = fork(require.resolve('../../server/test/backend-host.ts'), { execArgv: [] });
  const exit = events.once(host, 'exit');
  const [url] = await Promise.race([events.once(host, 'message'), exit.then(() => [])]);
  if (!url) {
    throw new Error('The backend host exited before it was ready');
  }
  process.env.BACKEND_HOST_URL = url;
  globalThis.stopBackendHost = () => {
    host.disconnect();
    return exit;
  };
};
