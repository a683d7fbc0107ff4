import { StyleSheet } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { useNow } from '../../hooks/useNow';
import { useAnalyzedScans } from '../../hooks/useScans';
import { translate } from '../../i18n';
import { formatRelativeDate } from '../../utils/dateFormat';
import { getBumpName, getScanTitle, joinCaption } from '../../utils/labels';
import { SIZES, SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/Button';
import { Card } from '../common/Card';
import { Thumbnail } from '../common/Photo';
import { QueryFallback } from '../common/QueryFallback';
import { StateView } from '../common/StateView';
import { PickerSheet } from '../sheets/PickerSheet';

export function AttachedScan({ scan }) {
  const { chat } = useServices();
  const summary = joinCaption(getScanTitle(scan), formatRelativeDate(scan.takenAt, useNow()));
  return (
    <Card style={styles.card}>
      <Thumbnail uri={scan.photoUri} size={36} />
      <AppText variant="callout" numberOfLines={1} style={styles.summary}>
        {translate('chat.attachedScan', { summary })}
      </AppText>
      <IconButton
        label={translate('chat.removeScan')}
        icon="close"
        size={18}
        onPress={() => chat.attachScan(null)}
      />
    </Card>
  );
}

export function AttachScanSheet({ selectedId }) {
  const { chat } = useServices();
  const query = useAnalyzedScans();
  const now = useNow();
  const emptyState = (
    <StateView
      icon="scan-outline"
      title={translate('chat.noScans.title')}
      message={translate('chat.noScans.message')}
    />
  );
  return (
    <PickerSheet
      title={translate('chat.attachScan')}
      items={query.data}
      selectedId={selectedId}
      getRowProps={(scan) => ({
        leading: <Thumbnail uri={scan.photoUri} size={SIZES.touchTarget} />,
        title: getScanTitle(scan),
        subtitle: joinCaption(getBumpName(scan.bump), formatRelativeDate(scan.takenAt, now)),
      })}
      onSelect={({ id }) => chat.attachScan(id)}
      onEndReached={query.loadNextPage}
      ListEmptyComponent={query.data ? emptyState : <QueryFallback query={query} />}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    paddingLeft: SPACING.sm,
  },
  summary: { flex: 1 },
});
