import { registerRootComponent } from 'expo';
import { createElement, type ReactNode } from 'react';

import { App } from '@/app/app';
import { createDeviceServices } from '@/services/device/device-services';

const services = createDeviceServices();

function Root(): ReactNode {
  return createElement(App, { services });
}

registerRootComponent(Root);
