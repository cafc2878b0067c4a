import { Dimensions } from 'react-native';

import { simulateFontScale } from '@/dev/preview/font-scale';
import { getUrlParameter } from '@/dev/preview/url-parameters';

/** react-native-web reports the whole browser window, and always a fontScale of 1. */
export function simulateDeviceMetrics(): void {
  const fontScale = Number(getUrlParameter('fontScale') ?? 1);
  const frame = document.getElementById('root') ?? document.body;
  if (fontScale !== 1) simulateFontScale(frame, fontScale);

  function overrideDimensions(): void {
    const { clientWidth: width, clientHeight: height } = frame;
    Object.assign(Dimensions.get('window'), { width, height, fontScale });
  }

  overrideDimensions();
  Dimensions.addEventListener('change', overrideDimensions);
}
