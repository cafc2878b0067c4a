/** Writes to the device's own log. Nothing is sent anywhere. */
export function logError(operation: string, error: unknown): void {
  console.warn(`${operation} failed`, error);
}
