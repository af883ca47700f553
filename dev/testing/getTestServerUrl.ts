/** Returns the address of the temporary server that all `*.server.test.ts` files of a run share. */
export function getTestServerUrl(): string {
  const serverUrl = process.env.JOBROLL_TEST_SERVER_URL;
  if (serverUrl === undefined) {
    throw new Error('JOBROLL_TEST_SERVER_URL is set only for files named *.server.test.ts');
  }
  return serverUrl;
}
