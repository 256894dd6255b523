import { Button, Card, EmptyState, ErrorNotice, QueryState } from '@/Components/Common';

/** The rows of a `usePagedReport` query in one card, with a button for the next page. */
export function PagedList({ query, renderRow, empty }) {
  const list = (items) => (
    <>
      {items.length ? <Card>{items.map(renderRow)}</Card> : <EmptyState {...empty} />}
      <ErrorNotice error={query.error} />
      {query.hasNextPage && (
        <Button
          title="Show earlier"
          variant="secondary"
          busy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </>
  );
  return <QueryState query={query}>{list}</QueryState>;
}
