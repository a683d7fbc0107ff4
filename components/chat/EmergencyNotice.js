import { useAnnouncement } from '../../hooks/useAnnouncement';
import { translate } from '../../i18n';
import { Notice } from '../common/Notice';

export function EmergencyNotice() {
  const title = translate('chat.emergency.title');
  useAnnouncement(title);
  return (
    <Notice
      tone="severe"
      icon="warning"
      isFilled
      title={title}
      messages={[translate('chat.emergency.message')]}
    />
  );
}
