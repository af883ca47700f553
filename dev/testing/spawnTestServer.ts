import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const COMMAND_ARGUMENTS = ['-C', 'server', 'run', 'python', '-m', 'dev', '--temporary'];

interface TestServer {
  url: string;
  /** Resolves after the server has dropped its database. */
  stop: () => Promise<void>;
}

/** Starts the development server on a new database, and by default on a free port. */
export async function spawnTestServer(
  environment: Record<string, string> = {},
): Promise<TestServer> {
  const serverProcess = spawn('poetry', COMMAND_ARGUMENTS, {
    cwd: path.join(__dirname, '../..'),
    env: { ...process.env, JOBROLL_SERVER_PORT: '0', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(serverProcess, 'exit');

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(serverProcess.stdout).on('line', (line) => {
      const serverUrl = /ready at (\S+)/.exec(line)?.[1];
      if (serverUrl !== undefined) {
        resolve(serverUrl);
      }
    });
    exit.then(([code]) => reject(new Error(`The test server exited with code=${code}`)), reject);
  });

  return {
    url,
    stop: async () => {
      serverProcess.kill('SIGTERM');
      await exit;
    },
  };
}
