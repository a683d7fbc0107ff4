import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { LOCAL_QUERY_KEY } from '../contexts/ServicesContext';

const PAGE_SIZE = 24;

const flattenPages = ({ pages }) => pages.flat();

export function useLocalQuery(key, queryFn) {
  return useQuery({ queryKey: [LOCAL_QUERY_KEY, ...key], queryFn });
}

/** Reads `listPage({offset, limit})` page by page. `data` holds all loaded rows. */
export function useLocalListQuery(key, listPage) {
  const query = useInfiniteQuery({
    queryKey: [LOCAL_QUERY_KEY, ...key],
    queryFn: ({ pageParam: offset }) => listPage({ offset, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (page, pages) => (page.length < PAGE_SIZE ? null : pages.length * PAGE_SIZE),
    select: flattenPages,
  });
  const { data, isError, refetch, hasNextPage, fetchNextPage } = query;
  // A refetch after a write is left to finish, so that the next page's offset is current.
  const loadNextPage = () => hasNextPage && fetchNextPage({ cancelRefetch: false });
  return { data, isError, refetch, loadNextPage };
}
