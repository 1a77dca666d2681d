import type { Language, User } from '@placard/domain';
import type { QueryClient } from '@tanstack/react-query';
import { QUERY_KEYS } from '../queries/query.keys';

interface MailLanguageDependencies {
  queryClient: QueryClient;
  getToken: () => string | null;
  getLanguage: () => Language;
  putLanguage: (token: string, language: Language) => Promise<void>;
}

/** Sets the language of the member's mail to the app's language. */
export function createMailLanguageService(dependencies: MailLanguageDependencies) {
  const { queryClient, getToken, getLanguage, putLanguage } = dependencies;
  let queue = Promise.resolve();
  /** A failed request may have been applied, so the cached user's language is then unreliable. */
  let hasFailed = false;

  async function sendLanguage() {
    const token = getToken();
    const language = getLanguage();
    const user = queryClient.getQueryData<User>(QUERY_KEYS.user);
    if (!token || !user || (user.language === language && !hasFailed)) return;
    hasFailed = false;
    try {
      await putLanguage(token, language);
      if (token !== getToken()) return;
      queryClient.setQueryData<User>(QUERY_KEYS.user, cached => cached && { ...cached, language });
    } catch {
      hasFailed = true;
    }
  }

  /** Never rejects. Requests are serial, so the server ends with the latest language. */
  function syncLanguage(): Promise<void> {
    queue = queue.then(sendLanguage);
    return queue;
  }

  async function retryFailedSync(): Promise<void> {
    if (hasFailed) await syncLanguage();
  }

  return { syncLanguage, retryFailedSync };
}
