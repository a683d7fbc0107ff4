import { useNow } from '../../hooks/useNow';
import { useBumps } from '../../hooks/useScans';
import { translate } from '../../i18n';
import { formatShortDate } from '../../utils/dateFormat';
import { getBumpAreaCaption, getBumpName, joinCaption } from '../../utils/labels';
import { QueryFallback } from '../common/QueryFallback';
import { PickerSheet } from '../sheets/PickerSheet';

export function BumpPickerSheet(props) {
  const query = useBumps();
  const now = useNow();
  const getRowProps = (bump) => ({
    icon: bump.archived ? 'checkmark-done-outline' : 'locate-outline',
    title: getBumpName(bump),
    subtitle: joinCaption(
      getBumpAreaCaption(bump),
      translate('bump.lastScan', { date: formatShortDate(bump.lastScanAt, now) }),
    ),
  });
  return (
    <PickerSheet
      items={query.data}
      getRowProps={getRowProps}
      onEndReached={query.loadNextPage}
      ListEmptyComponent={!query.data && <QueryFallback query={query} />}
      {...props}
    />
  );
}
