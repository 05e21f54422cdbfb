import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createPhoneServices } from '@/adapters';
import { App } from '@/app/App';
import { createFakeAdService } from '@/dev/ads/createFakeAdService';

const services = { ...createPhoneServices(), ads: createFakeAdService() };

registerRootComponent(() => createElement(App, { services }));
