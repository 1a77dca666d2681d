import type { SearchCriteria } from '@placard/domain/search';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../contexts';
import { PAGE_SIZE } from '../../services';

/** Searches the on-device directory. `result` is undefined while disabled or not indexed. */
export function useDirectorySearch(criteria: SearchCriteria, isEnabled: boolean) {
  const state = useStore(useServices().directory.store, current => (isEnabled ? current : null));
  const searchIndex = state?.searchIndex;
  const [paging, setPaging] = useState({ criteria, limit: PAGE_SIZE });
  const limit = paging.criteria === criteria ? paging.limit : PAGE_SIZE;

  const result = useMemo(
    () => searchIndex?.search(criteria, 0, limit),
    [searchIndex, criteria, limit],
  );

  return {
    result,
    isLoading: state?.isLoading ?? false,
    checkedAt: state?.directory?.manifest.checkedAt ?? 0,
    extendLimit: (rowCount: number) => setPaging({ criteria, limit: rowCount + PAGE_SIZE }),
  };
}
