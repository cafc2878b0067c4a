import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BrandMark } from '@/components/privacy/brand-mark';
import { Hero } from '@/components/ui/hero';

/** Opaque and without a fade-in, because iOS takes its app-switcher snapshot at once. */
export function PrivacyOverlay(): ReactNode {
  return (
    <Hero testID="privacy-overlay" style={styles.overlay}>
      <BrandMark />
    </Hero>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
