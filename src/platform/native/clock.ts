import type { Clock } from '../Clock';

export const clock: Clock = {
  getTime: () => Date.now(),
  // getTimezoneOffset is positive west of Greenwich.
  getUtcOffsetMinutes: (time = Date.now()) => -new Date(time).getTimezoneOffset(),
  startTimer(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};
