export const BACKGROUND_TIMEOUT_MS = 30_000;

/** A negative interval means that the clock was set back, so the real interval is unknown. */
export function hasBackgroundTimedOut(backgroundTimeMs: number, nowMs: number): boolean {
  const elapsedMs = nowMs - backgroundTimeMs;
  return elapsedMs < 0 || elapsedMs >= BACKGROUND_TIMEOUT_MS;
}
