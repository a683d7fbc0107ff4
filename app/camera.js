import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { AlignedCamera } from '../components/capture/AlignedCamera';
import { PermissionDeniedState } from '../components/common/PermissionDeniedState';
import { RecordFallbackScreen } from '../components/common/QueryFallback';
import { Header } from '../components/layout/Header';
import { ScrollScreen } from '../components/layout/Screen';
import { useServices } from '../contexts/ServicesContext';
import { useGoBack } from '../hooks/useGoBack';
import { useOverlayPhotoUri } from '../hooks/useScans';
import { translate } from '../i18n';

export default function CameraScreen() {
  const { bumpId = null } = useLocalSearchParams();
  const { capture } = useServices();
  const goBack = useGoBack();
  const { data: overlayUri } = useOverlayPhotoUri(bumpId);
  // Capture has normally obtained the permission already, but a deep link has not.
  const permissionQuery = useQuery({
    queryKey: ['cameraPermission'],
    queryFn: () => capture.requestPermission('camera'),
  });

  async function showPreview(photo) {
    await capture.createDraft(photo, { bumpId, cropToSquare: true });
    router.dismissTo('/capture');
  }

  const title = translate('camera.title');
  const header = <Header title={title} onClose={goBack} />;
  if (permissionQuery.data === undefined)
    return <RecordFallbackScreen title={title} query={permissionQuery} />;
  if (!permissionQuery.data) {
    return (
      <ScrollScreen header={header}>
        <PermissionDeniedState permission="camera" />
      </ScrollScreen>
    );
  }
  return <AlignedCamera header={header} overlayUri={overlayUri} onCapture={showPreview} />;
}
