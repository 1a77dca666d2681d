import { type Device, PlacardApp } from '@placard/shared';
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import './page.css';

export function mountApp(device: Device) {
  const app = createElement(PlacardApp, { device, apiUrl: location.origin });
  createRoot(document.getElementById('root')!).render(app);
}
