import { useState } from 'react';
import { ACCOUNT } from '../../../functions/domain/limits.js';
import { useGetQueueQuery } from '../../store/api/moderation';
import { QueryList } from '../layout/QueryList';
import { Button } from '../ui';

export function QueueList({ name, ...listProps }) {
  const [pageCount, setPageCount] = useState(1);
  const query = useGetQueueQuery({ name, pageCount });
  const isFull = query.currentData?.length === pageCount * ACCOUNT.queuePageSize;
  const footer = isFull ? (
    <Button
      label="Show more"
      variant="outline"
      isCompact
      onPress={() => setPageCount(pageCount + 1)}
    />
  ) : null;
  return <QueryList query={query} items={query.data} footer={footer} {...listProps} />;
}
