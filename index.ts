import { registerApp } from './App';
import { createServices } from './src/services/createServices';
import { readConfiguration } from './src/services/environment';

// A release hands in its billing, media and push adapters as the second argument: see docs/releasing.md.
const services = createServices(readConfiguration());

registerApp(services);
