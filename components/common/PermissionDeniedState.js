import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { translate } from '../../i18n';
import { StateView } from './StateView';

const ICONS = {
  camera: 'camera-outline',
  library: 'images-outline',
  notifications: 'notifications-off-outline',
};

/** @param {{permission: 'camera' | 'library' | 'notifications'}} props */
export function PermissionDeniedState({ permission, children }) {
  const { links } = useServices();
  const [openSettings] = useAction(links.openSystemSettings);
  return (
    <StateView
      icon={ICONS[permission]}
      title={translate(`permissions.${permission}.title`)}
      message={translate(`permissions.${permission}.message`)}
      action={{ label: translate('permissions.openSettings'), onPress: openSettings }}
    >
      {children}
    </StateView>
  );
}
