import { translate } from '../../i18n';
import { Notice } from '../common/Notice';

export function EmergencyNotice(props) {
  return (
    <Notice
      tone="severe"
      icon="warning"
      isFilled
      title={translate('chat.emergency.title')}
      messages={[translate('chat.emergency.message')]}
      {...props}
    />
  );
}
