import { router, useLocalSearchParams } from 'expo-router';
import { RecordFallbackScreen } from '../../components/common/QueryFallback';
import { StateView } from '../../components/common/StateView';
import { ComparisonView } from '../../components/compare/ComparisonView';
import { Header } from '../../components/layout/Header';
import { ScrollScreen } from '../../components/layout/Screen';
import { LockedScanState } from '../../components/scan/LockedScanState';
import { getComparisonAvailability } from '../../domain/comparison';
import { useBumpOverview } from '../../hooks/useScans';
import { translate } from '../../i18n';

/** `id` is a bump's ID. */
export default function CompareScreen() {
  const { id } = useLocalSearchParams();
  const query = useBumpOverview(id);
  const title = translate('compare.title');
  if (!query.data) return <RecordFallbackScreen title={title} query={query} />;

  const availability = getComparisonAvailability(query.data);
  if (availability === 'available') return <ComparisonView points={query.data.points} />;
  return (
    <ScrollScreen header={<Header title={title} />}>
      {availability === 'locked' ? (
        <LockedScanState />
      ) : (
        <StateView
          icon="git-compare-outline"
          title={translate('compare.emptyTitle')}
          message={translate('compare.needsTwoScans')}
          action={{
            label: translate('bump.addScan'),
            onPress: () => router.navigate({ pathname: '/capture', params: { bumpId: id } }),
          }}
        />
      )}
    </ScrollScreen>
  );
}
