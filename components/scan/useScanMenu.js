import { useSheet } from '../../contexts/SheetContext';
import { translate } from '../../i18n';
import { MenuSheet } from '../sheets/MenuSheet';
import { ReportSheet } from '../sheets/ReportSheet';
import { DeleteScanSheet } from './DeleteScanSheet';
import { MoveScanSheet } from './MoveScanSheet';
import { NoteSheet } from './NoteSheet';

/** Returns a function that opens the Result screen's menu. */
export function useScanMenu(scan) {
  const sheet = useSheet();

  const items = [
    !scan.isLocked && {
      title: translate('note.edit'),
      icon: 'create-outline',
      onPress: () => sheet.open(<NoteSheet scan={scan} />),
    },
    {
      title: translate('scan.move'),
      icon: 'swap-horizontal-outline',
      onPress: () => sheet.open(<MoveScanSheet scan={scan} />),
    },
    scan.analysis && {
      title: translate('contentReport.action'),
      icon: 'flag-outline',
      onPress: () => sheet.open(<ReportSheet contentType="analysis" />),
    },
    {
      title: translate('common.delete'),
      icon: 'trash-outline',
      tone: 'severe',
      onPress: () => sheet.open(<DeleteScanSheet scanId={scan.id} />),
    },
  ];

  return () => sheet.open(<MenuSheet title={translate('scan.menuTitle')} items={items} />);
}
