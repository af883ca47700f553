// The implementation that React Native installs as its globals.
import * as reactNativeAbortClasses from 'abort-controller/dist/abort-controller';

import { installAbortReason } from '../installAbortReason';

beforeAll(() => {
  globalThis.AbortController = reactNativeAbortClasses.AbortController;
  globalThis.AbortSignal = reactNativeAbortClasses.AbortSignal;
  installAbortReason();
});

it('does not throw before the abort', () => {
  expect(() => new AbortController().signal.throwIfAborted()).not.toThrow();
});

it('throws an AbortError after an abort without a reason', () => {
  const controller = new AbortController();

  controller.abort();

  expect(() => controller.signal.throwIfAborted()).toThrow(
    expect.objectContaining({ name: 'AbortError' }),
  );
});

it('sets the reason before it calls listeners', () => {
  const controller = new AbortController();
  const reasons = [];
  controller.signal.addEventListener('abort', () => reasons.push(controller.signal.reason));

  controller.abort('timeout');

  expect(reasons).toEqual(['timeout']);
});

it('keeps the first reason', () => {
  const controller = new AbortController();

  controller.abort('timeout');
  controller.abort('offline');

  expect(controller.signal.reason).toBe('timeout');
});
