/** Adds `reason` and `throwIfAborted`, which React Native's AbortSignal lacks. */
export function installAbortReason(): void {
  if (Object.hasOwn(AbortSignal.prototype, 'throwIfAborted')) {
    return;
  }
  const abortWithoutReason = AbortController.prototype.abort;

  AbortController.prototype.abort = function abort(
    reason: unknown = new DOMException('The operation was aborted.', 'AbortError'),
  ): void {
    if (!this.signal.aborted) {
      Object.assign(this.signal, { reason });
      abortWithoutReason.call(this);
    }
  };

  AbortSignal.prototype.throwIfAborted = function throwIfAborted(): void {
    if (this.aborted) {
      throw this.reason;
    }
  };
}
