import { useState } from 'react';

const PAGE_SIZE = 20;

/** Shows one live page at a time of a query ordered by `departAt`, so each page is read once. */
export function usePagedQuery(useQuery) {
  const [cursors, setCursors] = useState([]);
  // One extra record reveals whether an older page exists.
  const query = useQuery({ cursor: cursors.at(-1) ?? null, size: PAGE_SIZE + 1 });
  const records = query.currentData ?? [];
  const items = records.slice(0, PAGE_SIZE);

  function showOlder() {
    const { id, departAt } = items.at(-1);
    setCursors([...cursors, { id, departAt }]);
  }

  return {
    query,
    items,
    pageIndex: cursors.length,
    hasOlder: records.length > PAGE_SIZE,
    showOlder,
    showNewer: () => setCursors(cursors.slice(0, -1)),
  };
}
