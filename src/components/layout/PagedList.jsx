import { usePagedQuery } from '../../hooks/usePagedQuery';
import { Button } from '../ui';
import { QueryList } from './QueryList';

export function PagedList({ useQuery, ...listProps }) {
  const { query, items, pageIndex, hasOlder, showOlder, showNewer } = usePagedQuery(useQuery);
  return (
    <QueryList
      key={pageIndex}
      query={query}
      items={items}
      header={
        pageIndex > 0 ? (
          <Button label="Show newer" variant="outline" isCompact onPress={showNewer} />
        ) : null
      }
      footer={
        hasOlder ? (
          <Button label="Show older" variant="outline" isCompact onPress={showOlder} />
        ) : null
      }
      {...listProps}
    />
  );
}
