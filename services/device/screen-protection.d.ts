import type { ScreenProtection } from '@/services/app-services';

export function createScreenProtection(): ScreenProtection;
