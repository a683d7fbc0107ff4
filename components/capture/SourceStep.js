import { router } from 'expo-router';
import { useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useGoBack } from '../../hooks/useGoBack';
import { useBump } from '../../hooks/useScans';
import { translate } from '../../i18n';
import { getErrorMessage } from '../../utils/labels';
import { ButtonRow } from '../common/Button';
import { Notice } from '../common/Notice';
import { PermissionDeniedState } from '../common/PermissionDeniedState';
import { DetailSkeleton } from '../common/Skeleton';
import { Header } from '../layout/Header';
import { ScrollScreen } from '../layout/Screen';
import { FirstScanIntro, FollowUpIntro } from './CaptureIntro';

/** The first step of Capture: "Camera" or "Library". */
export function SourceStep({ bumpId }) {
  const { capture } = useServices();
  const goBack = useGoBack();
  const { data: bump } = useBump(bumpId);
  const [deniedSource, setDeniedSource] = useState(null);
  const [error, setError] = useState(null);

  const [createDraft, isCreatingDraft] = useAction(capture.createDraft, setError);
  const [choosePhoto] = useAction(async (source) => {
    setError(null);
    const isGranted = await capture.requestPermission(source);
    setDeniedSource(isGranted ? null : source);
    if (!isGranted) return;
    if (source === 'camera' && bump) {
      router.navigate({ pathname: '/camera', params: { bumpId } });
      return;
    }
    const photo = await capture.pickPhoto({ source, bumpId });
    if (photo) await createDraft(photo, { bumpId });
  }, setError);

  const footer = (
    <ButtonRow
      buttons={[
        {
          label: translate('capture.library'),
          icon: 'images-outline',
          variant: 'tinted',
          disabled: isCreatingDraft,
          onPress: () => choosePhoto('library'),
        },
        {
          label: translate('capture.camera'),
          icon: 'camera-outline',
          variant: deniedSource ? 'tinted' : 'filled',
          disabled: isCreatingDraft,
          onPress: () => choosePhoto('camera'),
        },
      ]}
    />
  );

  function renderContent() {
    if (isCreatingDraft) return <DetailSkeleton />;
    if (deniedSource) return <PermissionDeniedState permission={deniedSource} />;
    return bump ? <FollowUpIntro bump={bump} /> : <FirstScanIntro />;
  }

  return (
    <ScrollScreen
      gap="lg"
      header={<Header title={translate('capture.title')} onClose={goBack} />}
      footer={footer}
    >
      {error && (
        <Notice
          role="alert"
          tone="moderate"
          icon="alert-circle"
          title={translate('capture.photoFailed')}
          messages={[getErrorMessage(error)]}
        />
      )}
      {renderContent()}
    </ScrollScreen>
  );
}
