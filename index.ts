import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { phoneServices } from './platform/services';
import { App } from './src/App';

registerRootComponent(() => createElement(App, { services: phoneServices }));
