/* global afterEach, beforeEach */
const { runningDevices } = require('./runningDevices');

// A device from `beforeAll` is shared by several tests.
beforeEach(() => {
  runningDevices.length = 0;
});

// A signed-in app holds timers and a WebSocket, which would keep Jest from exiting.
afterEach(() => Promise.all(runningDevices.splice(0).map((device) => device.dispose())));
