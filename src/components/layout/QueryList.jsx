import { FlatList, StyleSheet } from 'react-native';
import { SPACE } from '../../theme';
import { QueryState } from '../ui';

/**
 * A virtualized list of `items` (by default the query's data) with the query's loading and error
 * states.
 */
export function QueryList({
  query,
  items = query.currentData,
  renderItem,
  empty,
  header,
  footer,
  ...listProps
}) {
  return (
    <FlatList
      data={query.isError ? [] : items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderItem(item)}
      initialNumToRender={5}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={<QueryState query={query}>{() => empty}</QueryState>}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md, padding: SPACE.gutter, paddingTop: SPACE.xs },
});
