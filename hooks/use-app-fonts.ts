import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';

import { IconSet } from '@/constants/icon-set';
import { FONTS } from '@/constants/theme';
import { logError } from '@/services/logging';

/** True once the bundled fonts have loaded or failed. After a failure, the system font is used. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONTS.medium]: PlusJakartaSans_500Medium,
    [FONTS.semiBold]: PlusJakartaSans_600SemiBold,
    [FONTS.extraBold]: PlusJakartaSans_800ExtraBold,
    ...IconSet.font,
  });

  useEffect(() => {
    if (error) logError('useFonts', error);
  }, [error]);

  return isLoaded || error !== null;
}
