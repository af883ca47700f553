const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { createInterface } = require('node:readline');

const COMMAND_ARGUMENTS = ['-C', 'server', 'run', 'python', '-m', 'dev', '--temporary'];

/** Jest's global set-up for `*.server.test.ts`. Port 0 selects a free port. */
module.exports = async function startTestServer({ rootDir }) {
  const serverProcess = spawn('poetry', COMMAND_ARGUMENTS, {
    cwd: rootDir,
    env: { ...process.env, JOBROLL_SERVER_PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(serverProcess, 'exit');

  process.env.JOBROLL_TEST_SERVER_URL = await new Promise((resolve, reject) => {
    createInterface(serverProcess.stdout).on('line', (line) => {
      const serverUrl = /ready at (\S+)/.exec(line)?.[1];
      if (serverUrl !== undefined) {
        resolve(serverUrl);
      }
    });
    exit.then(([code]) => reject(new Error(`The test server exited with code=${code}`)), reject);
  });

  globalThis.stopTestServer = async () => {
    serverProcess.kill('SIGTERM');
    await exit;
  };
};
