import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { subscribeToSystemInterruptions } from '@/features/background';
import type { AppServices } from '@/shared/services/appServices';

import { createStoreServices } from './integrations/createStoreServices';

const services: AppServices = {
  ...createStoreServices(),
  subscribeToInterruptions: subscribeToSystemInterruptions,
};

registerRootComponent(() => createElement(App, { services }));
