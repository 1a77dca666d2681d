import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { useServices } from '../contexts';

/** Leaves the network and the JavaScript thread to the first screen. */
const DOWNLOAD_DELAY_MS = 1000;

/** Enables the full download: at launch in an installed app, else once the calling screen is shown. */
export function useCatalogDownload() {
  const { catalog, device } = useServices();
  const navigation = useNavigation();
  const scheduleDownload = useDebouncedCallback(catalog.enableDownload, DOWNLOAD_DELAY_MS);

  useEffect(() => {
    if (device.isInstalledApp || navigation.isFocused()) scheduleDownload();
    return navigation.addListener('focus', () => scheduleDownload());
  }, [device, navigation, scheduleDownload]);
}
