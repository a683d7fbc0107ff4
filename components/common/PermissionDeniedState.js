import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { translate } from '../../i18n';
import { StateView } from './StateView';

const ICONS = {
  camera: 'camera-outline',
  library: 'images-outline',
  notifications: 'notifications-off-outline',
};

/** @param {{permission: 'camera' | 'library' | 'notifications'}} props */
export function PermissionDeniedState({ permission }) {
  const { links } = useServices();
  const [openSettings] = useAction(links.openSystemSettings);
  const title = translate(`permissions.${permission}.title`);
  useAnnouncement(title);
  return (
    <StateView
      icon={ICONS[permission]}
      title={title}
      message={translate(`permissions.${permission}.message`)}
      action={{ label: translate('permissions.openSettings'), onPress: openSettings }}
    />
  );
}
