import { Dimensions } from 'react-native';

import { getUrlParameter } from '@/dev/preview/url-parameters';

/** react-native-web reports the whole browser window, and always a fontScale of 1. */
export function simulateDeviceMetrics(): void {
  const fontScale = Number(getUrlParameter('fontScale') ?? 1);
  document.documentElement.style.setProperty('--font-scale', String(fontScale));

  function overrideDimensions(): void {
    const frame = document.getElementById('root') ?? document.body;
    const { clientWidth: width, clientHeight: height } = frame;
    Object.assign(Dimensions.get('window'), { width, height, fontScale });
  }

  overrideDimensions();
  Dimensions.addEventListener('change', overrideDimensions);
}
