import { QueryClient } from '@tanstack/react-query';
import { expect, test, vi } from 'vitest';
import { createMailLanguageService } from '../services/member/mail-language.service';
import { QUERY_KEYS } from '../services/queries/query.keys';

/** The member's mail is in English. */
function createHarness(appLanguage) {
  const queryClient = new QueryClient();
  queryClient.setQueryData(QUERY_KEYS.user, { id: 'first', language: 'en' });
  const getLanguage = vi.fn(() => appLanguage);
  const putLanguage = vi.fn(async () => undefined);
  const service = createMailLanguageService({
    queryClient,
    getToken: () => 'token',
    getLanguage,
    putLanguage,
  });
  return { ...service, getLanguage, putLanguage };
}

test('a language that the account already has is not sent', async () => {
  const { syncLanguage, putLanguage } = createHarness('en');
  await syncLanguage();
  expect(putLanguage).not.toHaveBeenCalled();
});

test('concurrent syncs send a different language once', async () => {
  const { syncLanguage, putLanguage } = createHarness('es');
  await Promise.all([syncLanguage(), syncLanguage()]);
  expect(putLanguage.mock.calls).toEqual([['token', 'es']]);
});

test('a failed request is retried', async () => {
  const { syncLanguage, retryFailedSync, putLanguage } = createHarness('es');
  putLanguage.mockRejectedValueOnce(new Error('Network error'));
  await syncLanguage();
  await retryFailedSync();
  expect(putLanguage).toHaveBeenCalledTimes(2);
});

test("without a failure, a retry does not overwrite another device's language", async () => {
  const { retryFailedSync, putLanguage } = createHarness('es');
  await retryFailedSync();
  expect(putLanguage).not.toHaveBeenCalled();
});

test('after a lost response, a return to the cached language is sent', async () => {
  const { syncLanguage, getLanguage, putLanguage } = createHarness('es');
  putLanguage.mockRejectedValueOnce(new Error('Timeout'));
  await syncLanguage();
  getLanguage.mockReturnValue('en');
  await syncLanguage();
  expect(putLanguage).toHaveBeenLastCalledWith('token', 'en');
});
