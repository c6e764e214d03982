import { App } from '@waypost/mobile/App';
import { registerRootComponent } from 'expo';
import { createBrowserDevice } from './src/browser-device';
import { createPreviewServices } from './src/create-preview-services';
import { DevWorkbench } from './src/panel/DevWorkbench';
import './src/phone-appearance.css';

const MIN_WORKBENCH_WIDTH = 820;

// End-to-end tests pass the address of their own server in the query string.
const apiUrl = new URLSearchParams(location.search).get('apiUrl') ?? String(process.env.EXPO_PUBLIC_API_URL);
const device = createBrowserDevice();

if (window.innerWidth >= MIN_WORKBENCH_WIDTH) {
  registerRootComponent(() => <DevWorkbench apiUrl={apiUrl} device={device} />);
} else {
  const services = createPreviewServices(apiUrl, device);
  registerRootComponent(() => <App services={services} />);
}
