import { createBrowserDevice } from './device/browser.device';
import { mountApp } from './app.mount';

mountApp(createBrowserDevice());
