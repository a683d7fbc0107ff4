import { ActivityIndicator } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useTheme } from '../../hooks/useTheme';
import { translate } from '../../i18n';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';

export function DoctorReportRow({ bumpId }) {
  const { report } = useServices();
  const { colors } = useTheme();
  const [shareReport, isSharing] = useAction(() => report.shareDoctorReport(bumpId));
  return (
    <ListRow
      icon="document-text-outline"
      title={translate('doctorReport.action')}
      subtitle={translate(isSharing ? 'doctorReport.preparing' : 'doctorReport.hint')}
      aria-busy={isSharing}
      trailing={
        isSharing ? (
          <ActivityIndicator color={colors.primary} aria-hidden />
        ) : (
          <Icon name="share-outline" size={18} color="textMuted" />
        )
      }
      onPress={shareReport}
    />
  );
}
