import { useEffect, useState } from 'react';
import { useAccountStores } from '../../shell/storeContexts';
import { useToaster } from '../../ui/Toast';

const PAGE_SIZE = 50;

/** Keeps a growing prefix of a history list current. `listItems` must be memoized. */
export function useHistoryList<Item>(listItems: (limit: number) => Promise<Item[]>) {
  const { history } = useAccountStores();
  const { showError } = useToaster();
  const [items, setItems] = useState<Item[]>();
  const [limit, setLimit] = useState(PAGE_SIZE);

  useEffect(() => {
    const loadItems = () => void listItems(limit).then(setItems, showError);
    loadItems();
    return history.watchChanges(loadItems);
  }, [history, limit, listItems, showError]);

  function loadMore(): void {
    if (items?.length === limit) setLimit(limit + PAGE_SIZE);
  }

  return { items, loadMore };
}
