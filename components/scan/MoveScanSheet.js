import { useServices } from '../../contexts/ServicesContext';
import { useSheet } from '../../contexts/SheetContext';
import { useToast } from '../../contexts/ToastContext';
import { translate } from '../../i18n';
import { BumpDetailsSheet } from '../bump/BumpDetailsSheet';
import { BumpPickerSheet } from '../bump/BumpPickerSheet';
import { ListRow } from '../common/ListRow';

export function MoveScanSheet({ scan }) {
  const { scanEditor } = useServices();
  const sheet = useSheet();
  const toast = useToast();

  async function moveToBump(bump) {
    if (bump.id === scan.bumpId) return;
    await scanEditor.moveScan(scan.id, bump.id);
    toast.showSuccess(translate('scan.moved'));
  }

  async function moveToNewBump(details) {
    await scanEditor.moveScanToNewBump(scan.id, details);
    toast.showSuccess(translate('scan.moved'));
  }

  const newBumpSheet = (
    <BumpDetailsSheet
      title={translate('bump.new')}
      initialDetails={{ label: '', bodyArea: scan.bump.bodyArea }}
      onSave={moveToNewBump}
    />
  );

  return (
    <BumpPickerSheet
      title={translate('scan.move')}
      selectedId={scan.bumpId}
      onSelect={moveToBump}
      ListHeaderComponent={
        <ListRow
          icon="add"
          title={translate('bump.new')}
          onPress={() => sheet.open(newBumpSheet)}
        />
      }
    />
  );
}
