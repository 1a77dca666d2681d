import { useState } from 'react';
import { useServices } from '../contexts';

/** Longer than a double tap. */
const REMOVAL_DELAY_MS = 400;

/**
 * Removes a recent search after a delay. Its control keeps its position meanwhile, so that the
 * second tap of a double tap cannot reach the control that takes its position.
 */
export function useSearchRemoval(query: string) {
  const { removeSearch } = useServices().recentSearches;
  const [isRemoving, setIsRemoving] = useState(false);

  function startRemoval() {
    if (isRemoving) return;
    setIsRemoving(true);
    // Not cleared on unmount: the removal must complete even if the list closes first.
    setTimeout(() => removeSearch(query), REMOVAL_DELAY_MS);
  }

  return { isRemoving, startRemoval };
}
