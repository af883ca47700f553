/** Replaces the phone's timers. The returned function moves its clock forward. */
export function installManualClock({ context, device }) {
  const { clock } = context.platform;
  const timers = new Set();
  jest.spyOn(clock, 'startTimer').mockImplementation((callback, delayMs) => {
    const timer = { callback, dueOffsetMs: device.state.getState().clockOffsetMs + delayMs };
    timers.add(timer);
    return () => timers.delete(timer);
  });

  return (durationMs) => {
    const clockOffsetMs = device.state.getState().clockOffsetMs + durationMs;
    device.state.setState({ clockOffsetMs });
    for (const timer of [...timers]) {
      if (timer.dueOffsetMs <= clockOffsetMs && timers.delete(timer)) {
        timer.callback();
      }
    }
  };
}

/** Holds every upload before its first byte. Each entry of the returned list has `resume`. */
export function pauseUploads({ context }) {
  const { fileTransfer } = context.platform;
  const { uploadFile } = fileTransfer;
  const uploads = [];
  jest.spyOn(fileTransfer, 'uploadFile').mockImplementation(async (request) => {
    await new Promise((resume, reject) => {
      uploads.push({ ...request, resume });
      request.signal.addEventListener('abort', () => reject(request.signal.reason));
    });
    return uploadFile(request);
  });
  return uploads;
}

/** Passes each API request to `interceptRequest`, with a function that sends it. */
export function interceptRequests({ context }, interceptRequest) {
  const { network } = context.platform;
  const { httpAdapter } = network;
  return jest
    .spyOn(network, 'httpAdapter')
    .mockImplementation((config) => interceptRequest(config, () => httpAdapter(config)));
}
