import { registerRootComponent } from 'expo';
import { DappleApp } from './DappleApp';
import { createServices } from './services/createServices';
import { createPlatform } from './services/platform/createPlatform';

// app.config.js fails the build unless this is an HTTPS address.
const services = createServices(createPlatform({ apiUrl: process.env.EXPO_PUBLIC_API_URL }));

registerRootComponent(() => <DappleApp services={services} />);
