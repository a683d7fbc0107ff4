import { router } from 'expo-router';
import { translate } from '../../i18n';
import { Header } from '../layout/Header';
import { ScrollScreen } from '../layout/Screen';
import { DetailSkeleton, ListSkeleton } from './Skeleton';
import { StateView } from './StateView';

/** What stands in for a query's data: its error with "Try again", or else a skeleton. */
export function QueryFallback({ query, skeleton = <ListSkeleton /> }) {
  if (!query.isError) return skeleton;
  return (
    <StateView
      icon="alert-circle-outline"
      tone="severe"
      title={translate('states.loadFailed.title')}
      message={translate('states.loadFailed.message')}
      action={{ label: translate('common.tryAgain'), onPress: query.refetch }}
    />
  );
}

export function NotFoundState() {
  return (
    <StateView
      icon="search-outline"
      title={translate('states.notFound.title')}
      message={translate('states.notFound.message')}
      action={{ label: translate('common.goHome'), onPress: () => router.dismissTo('/') }}
    />
  );
}

/** The screen of a record that is loading, failed to load, or does not exist (null data). */
export function RecordFallbackScreen({ title, query }) {
  return (
    <ScrollScreen header={<Header title={title} />}>
      {query.data === null ? (
        <NotFoundState />
      ) : (
        <QueryFallback query={query} skeleton={<DetailSkeleton />} />
      )}
    </ScrollScreen>
  );
}
