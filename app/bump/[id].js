import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useLocalSearchParams } from 'expo-router';
import { BumpOverview } from '../../components/bump/BumpOverview';
import { useBumpMenu } from '../../components/bump/useBumpMenu';
import { QueryFallback, RecordFallbackScreen } from '../../components/common/QueryFallback';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScanList } from '../../components/scan/ScanList';
import { ScanListRow } from '../../components/scan/ScanListRow';
import { useLeaveOnDeletion } from '../../hooks/useLeaveOnDeletion';
import { useNow } from '../../hooks/useNow';
import { usePaywall } from '../../hooks/usePaywall';
import { useBumpOverview, useBumpScans } from '../../hooks/useScans';
import { useContentPadding } from '../../hooks/useScreenInsets';
import { translate } from '../../i18n';
import { formatRelativeDate, formatTime } from '../../utils/dateFormat';
import { getScanTitle, joinCaption } from '../../utils/labels';

// FlashList's first layout ignores a header's height, and would render a screenful of unseen rows.
const OVERVIEW_ITEM = { id: 'overview' };

export default function BumpScreen() {
  const { id } = useLocalSearchParams();
  const overviewQuery = useBumpOverview(id);
  const scansQuery = useBumpScans(id);
  const openPaywall = usePaywall();
  const isDeleted = useLeaveOnDeletion(overviewQuery.data);
  if (isDeleted) return <Screen />;
  if (!overviewQuery.data)
    return <RecordFallbackScreen title={translate('bump.title')} query={overviewQuery} />;
  return (
    <BumpDetail overview={overviewQuery.data} scansQuery={scansQuery} openPaywall={openPaywall} />
  );
}

function describePosition(scan, bump) {
  if (scan.takenAt === bump.firstScanAt) return translate('bump.firstScan');
  const dayNumber = differenceInCalendarDays(scan.takenAt, bump.firstScanAt);
  return dayNumber === 0 ? formatTime(scan.takenAt) : translate('bump.dayNumber', { dayNumber });
}

function BumpDetail({ overview, scansQuery, openPaywall }) {
  const openMenu = useBumpMenu(overview.bump);
  const padding = useContentPadding({ hasHeader: true });
  const now = useNow();
  const scans = scansQuery.data ?? [];

  function renderItem({ item }) {
    if (item === OVERVIEW_ITEM) return <BumpOverview overview={overview} onUnlock={openPaywall} />;
    return (
      <ScanListRow
        scan={item}
        title={formatRelativeDate(item.takenAt, now)}
        subtitle={joinCaption(describePosition(item, overview.bump), getScanTitle(item))}
        isFirst={item === scans[0]}
        isLast={item === scans.at(-1)}
        openPaywall={openPaywall}
      />
    );
  }

  return (
    <Screen header={<Header title={translate('bump.title')} onOpenMenu={openMenu} />}>
      <ScanList
        data={[OVERVIEW_ITEM, ...scans]}
        keyExtractor={(item) => item.id}
        getItemType={(item) => (item === OVERVIEW_ITEM ? 'overview' : 'scan')}
        renderItem={renderItem}
        onEndReached={scansQuery.loadNextPage}

        ListFooterComponent={!scansQuery.data && <QueryFallback query={scansQuery} />}
        contentContainerStyle={padding}
      />
    </Screen>
  );
}
