import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { createServices } from './src/services/createServices';
import { configurationFromEnvironment } from './src/services/environment';

// A release hands in its billing, media and push adapters as the second argument: see docs/releasing.md.
const services = createServices(configurationFromEnvironment());

registerRootComponent(() => createElement(App, { services }));
