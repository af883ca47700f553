const { spawnTestServer } = require('./spawnTestServer');

/** Jest's global set-up for `*.server.test.ts`. */
module.exports = async function startTestServer() {
  const server = await spawnTestServer();
  process.env.JOBROLL_TEST_SERVER_URL = server.url;
  globalThis.stopTestServer = server.stop;
};
