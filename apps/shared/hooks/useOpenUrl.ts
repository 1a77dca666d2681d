import { Linking } from 'react-native';
import { useServices, useTranslate } from '../contexts';

/** Returns a function that opens `url` in another app, or shows a toast if none handles it. */
export function useOpenUrl() {
  const t = useTranslate();
  const { toasts } = useServices();
  return (url: string) => {
    Linking.openURL(url).catch(() => toasts.showToast(t('account.noAppForLink')));
  };
}
