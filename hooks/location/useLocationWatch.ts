import { useEffect } from 'react';
import { locator } from '@/services/device/locator';

/** Keeps the GPS running for as long as the caller is mounted. It never causes a redraw. */
export function useLocationWatch(): void {
  useEffect(() => locator.hold(), []);
}
