import { useServices } from '../../contexts/ServicesContext';
import { useSheet } from '../../contexts/SheetContext';
import { useToast } from '../../contexts/ToastContext';
import { useAction } from '../../hooks/useAction';
import { translate } from '../../i18n';
import { playSuccessHaptic } from '../../utils/haptics';
import { getBumpName } from '../../utils/labels';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { MenuSheet } from '../sheets/MenuSheet';
import { BumpDetailsSheet } from './BumpDetailsSheet';

/** Returns a function that opens the Bump detail screen's menu. */
export function useBumpMenu(bump) {
  const { scanEditor } = useServices();
  const sheet = useSheet();
  const toast = useToast();

  const [toggleArchived] = useAction(async () => {
    await scanEditor.setBumpArchived(bump.id, !bump.archived);
    playSuccessHaptic();
    toast.showSuccess(translate(bump.archived ? 'bump.reopened' : 'bump.markedHealed'));
  });

  async function deleteBump() {
    await scanEditor.deleteBump(bump.id);
    toast.showSuccess(translate('bump.deleted'));
  }

  const renameSheet = (
    <BumpDetailsSheet
      title={translate('bump.rename')}
      initialDetails={{ label: bump.label ?? '', bodyArea: bump.bodyArea }}
      onSave={(details) => scanEditor.setBumpDetails(bump.id, details)}
    />
  );
  const deleteSheet = (
    <ConfirmSheet
      catalogKey="bump.deleteConfirmation"
      values={{ count: bump.scanCount }}
      onConfirm={deleteBump}
    />
  );
  const items = [
    {
      title: translate('bump.rename'),
      icon: 'create-outline',
      onPress: () => sheet.open(renameSheet),
    },
    {
      title: translate(bump.archived ? 'bump.reopen' : 'bump.markHealed'),
      icon: bump.archived ? 'refresh-outline' : 'checkmark-done-outline',
      onPress: toggleArchived,
    },
    {
      title: translate('bump.delete'),
      icon: 'trash-outline',
      tone: 'severe',
      onPress: () => sheet.open(deleteSheet),
    },
  ];

  return () => sheet.open(<MenuSheet title={getBumpName(bump)} items={items} />);
}
