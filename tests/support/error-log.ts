const spies: jest.SpyInstance[] = [];

afterEach(() => {
  for (const spy of spies.splice(0)) spy.mockRestore();
});

/** Lasts until the current test ends. logError writes to warn, and React to error. */
export function silenceErrorLog(method: 'warn' | 'error' = 'warn') {
  const spy = jest.spyOn(console, method).mockImplementation();
  spies.push(spy);
  return spy;
}
