import { type Device, PlacardApp } from '@placard/shared';
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import './page.css';

/** React Native Web handles the Space key only for the button role. */
function activateOnSpace(event: KeyboardEvent) {
  const { key, target } = event;
  if (key !== ' ' || !(target instanceof HTMLElement)) return;
  if (!target.matches('[role=radio], [role=checkbox], [role=tab]')) return;
  event.preventDefault();
  target.click();
}

export function mountApp(device: Device) {
  addEventListener('keydown', activateOnSpace, { capture: true });
  const app = createElement(PlacardApp, { device, apiUrl: location.origin });
  createRoot(document.getElementById('root')!).render(app);
}
