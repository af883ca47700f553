import type { Clock } from '../Clock';

export const clock: Clock = {
  getTime: () => Date.now(),
  // getTimezoneOffset is positive west of Greenwich.
  getUtcOffsetMinutes: () => -new Date().getTimezoneOffset(),
};
