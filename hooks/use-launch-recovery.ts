export function useLaunchRecovery(): void {}
