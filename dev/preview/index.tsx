import { registerRootComponent } from 'expo';

import { App } from '@/app/app';
import { ControlPanel } from '@/dev/preview/control-panel';
import { simulateDeviceMetrics } from '@/dev/preview/device-metrics';
import { createPreviewServices, type PreviewControls } from '@/dev/preview/preview-services';

declare global {
  interface Window {
    /** Defined once the sample data is stored. */
    previewControls: PreviewControls;
  }
}

async function startPreview(): Promise<void> {
  simulateDeviceMetrics();
  const services = await createPreviewServices();
  window.previewControls = services;
  registerRootComponent(() => (
    <>
      <App services={services} />
      <ControlPanel controls={services} />
    </>
  ));
}

startPreview().catch((error: unknown) => {
  document.body.textContent = String(error);
  reportError(error);
});
