import { useServices } from '../../contexts/ServicesContext';
import { useToast } from '../../contexts/ToastContext';
import { translate } from '../../i18n';
import { ConfirmSheet } from '../sheets/ConfirmSheet';

export function DeleteScanSheet({ scanId }) {
  const { scanEditor } = useServices();
  const toast = useToast();

  async function deleteScan() {
    await scanEditor.deleteScan(scanId);
    toast.showSuccess(translate('scan.deleted'));
  }

  return <ConfirmSheet catalogKey="scan.deleteConfirmation" onConfirm={deleteScan} />;
}
