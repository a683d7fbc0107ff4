import { router } from 'expo-router';
import { useServices } from '../../contexts/ServicesContext';
import { useSheet } from '../../contexts/SheetContext';
import { translate } from '../../i18n';
import { getBumpName, joinCaption } from '../../utils/labels';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { NoteSheet } from './NoteSheet';
import { WarningSignsRow } from './WarningSignsRow';

/** What the user adds to a scan: warning signs, a note, and the bump that it belongs to. */
export function ScanRecordCard({ scan }) {
  const { scanEditor } = useServices();
  const sheet = useSheet();
  return (
    <ListCard>
      <WarningSignsRow
        warningSigns={scan.warningSigns}
        onChange={(warningSigns) => scanEditor.setWarningSigns(scan.id, warningSigns)}
      />
      <ListRow
        icon="create-outline"
        title={translate('note.edit')}
        subtitle={scan.note || translate('note.hint')}
        onPress={() => sheet.open(<NoteSheet scan={scan} />)}
      />
      <ListRow
        icon="analytics-outline"
        title={translate('result.viewTimeline')}
        subtitle={joinCaption(
          getBumpName(scan.bump),
          translate('counts.scans', { count: scan.bump.scanCount }),
        )}
        onPress={() => router.navigate(`/bump/${scan.bumpId}`)}
      />
    </ListCard>
  );
}
