import { useState } from 'react';
import { View } from 'react-native';
import { QueryFallback } from '../../components/common/QueryFallback';
import { BumpHeading } from '../../components/history/BumpHeading';
import { HistoryEmptyState } from '../../components/history/HistoryEmptyState';
import { HistoryHeader } from '../../components/history/HistoryHeader';
import { Screen } from '../../components/layout/Screen';
import { ScanList } from '../../components/scan/ScanList';
import { ScanListRow } from '../../components/scan/ScanListRow';
import { useNow } from '../../hooks/useNow';
import { usePaywall } from '../../hooks/usePaywall';
import { useHistoryScans } from '../../hooks/useScans';
import { useContentPadding } from '../../hooks/useScreenInsets';
import { formatRelativeDate } from '../../utils/dateFormat';
import { getScanTitle } from '../../utils/labels';
import { SPACING } from '../../utils/theme';

/** Inserts a heading before each bump's run of scans. */
function buildListItems(scans) {
  return scans.flatMap((scan, index) => {
    const isFirst = scans[index - 1]?.bumpId !== scan.bumpId;
    const isLast = scans[index + 1]?.bumpId !== scan.bumpId;
    const scanItem = { type: 'scan', key: scan.id, scan, isFirst, isLast };
    return isFirst ? [{ type: 'bump', key: scan.bumpId, bump: scan.bump }, scanItem] : [scanItem];
  });
}

export default function HistoryScreen() {
  const [severity, setSeverity] = useState(null);
  const query = useHistoryScans(severity);
  const openPaywall = usePaywall();
  const padding = useContentPadding({ hasTabBar: true });
  const now = useNow();

  function renderItem({ item: { type, bump, scan, isFirst, isLast } }) {
    if (type === 'bump') return <BumpHeading bump={bump} />;
    return (
      <ScanListRow
        scan={scan}
        title={getScanTitle(scan)}
        subtitle={formatRelativeDate(scan.takenAt, now)}
        isFirst={isFirst}
        isLast={isLast}
        openPaywall={openPaywall}
      />
    );
  }

  const emptyContent = query.data ? (
    <View style={{ paddingTop: SPACING.xxl * 2 }}>
      <HistoryEmptyState severity={severity} onClearFilter={() => setSeverity(null)} />
    </View>
  ) : (
    <View style={{ paddingTop: SPACING.lg }}>
      <QueryFallback query={query} />
    </View>
  );

  return (
    <Screen>
      <ScanList
        data={buildListItems(query.data ?? [])}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        onEndReached={query.loadNextPage}
        ListHeaderComponent={<HistoryHeader severity={severity} onChangeSeverity={setSeverity} />}
        ListEmptyComponent={emptyContent}
        contentContainerStyle={padding}
      />
    </Screen>
  );
}
