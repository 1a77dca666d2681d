import { QUERY_LENGTH } from '@placard/domain';
import { useCallback, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { useServices } from '../../contexts';
import type { TabScreenProps } from '../../types';

const DEBOUNCE_MS = 300;
/** iOS reports no composition, but its pinyin keyboard puts this space between unconfirmed syllables. */
const PINYIN_SEPARATOR = '\u2006';

/** The route's `q` param holds the query. `draftText` holds keystrokes until the debounce ends. */
export function useSearchInput({ navigation, route }: TabScreenProps<'Search'>) {
  const { device, recentSearches } = useServices();
  const { addSearch } = recentSearches;
  const committedText = String(route.params?.q ?? '').slice(0, QUERY_LENGTH.max);
  const [draftText, setDraftText] = useState<string | null>(null);
  // Not tied to the field's focus: a browser blurs the field before a recent search gets its click.
  const [areRecentsOpen, setAreRecentsOpen] = useState(false);

  const commitText = useDebouncedCallback((text: string) => {
    navigation.setParams({ q: text || undefined });
    setDraftText(null);
  }, DEBOUNCE_MS);

  const [isComposing, setIsComposing] = useState(false);
  useEffect(() => device.watchComposition?.(setIsComposing), [device]);
  useEffect(() => {
    if (draftText === null) return;
    if (isComposing || draftText.includes(PINYIN_SEPARATOR)) commitText.cancel();
    else commitText(draftText);
  }, [draftText, isComposing, commitText]);

  const closeRecents = useCallback(() => {
    setAreRecentsOpen(false);
    Keyboard.dismiss();
  }, [setAreRecentsOpen]);
  useEffect(() => navigation.addListener('blur', closeRecents), [navigation, closeRecents]);

  function changeText(text: string) {
    setDraftText(text);
    setAreRecentsOpen(text.trim().length < QUERY_LENGTH.min);
  }

  const submitQuery = useCallback(
    (text: string) => {
      commitText(text);
      commitText.flush();
      addSearch(text);
      closeRecents();
    },
    [commitText, addSearch, closeRecents],
  );

  return {
    text: draftText ?? committedText,
    query: committedText.trim(),
    areRecentsOpen,
    openRecents: () => setAreRecentsOpen(true),
    closeRecents,
    changeText,
    submitQuery,
  };
}

export type SearchInput = ReturnType<typeof useSearchInput>;
