import { ServicesContext } from '@placard/shared/contexts';
import { createServices } from '@placard/shared/services';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { createPhoneDevice } from '../../src/device/phone.device';
import { t } from './translator';

/** Renders a part of the app in English, and returns its services. */
export function renderComponent(element, options = {}) {
  const services = createServices(createPhoneDevice(), 'https://api.placard.example');
  services.language.store.setState({ t });
  render(
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>{element}</QueryClientProvider>
    </ServicesContext>,
    options,
  );
  return services;
}
