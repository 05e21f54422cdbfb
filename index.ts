import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createPhoneServices } from '@/adapters';
import { App } from '@/app/App';

const services = createPhoneServices();

registerRootComponent(() => createElement(App, { services }));
