import { StyleSheet } from 'react-native';
import { useOverlayPhotoUri } from '../../hooks/useScans';
import { translate } from '../../i18n';
import { getBumpName } from '../../utils/labels';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { FeatureList } from '../common/FeatureList';
import { Photo, PhotoBadge } from '../common/Photo';
import { PageTitle } from '../common/Titles';
import { FramingIllustration } from './FramingIllustration';

const TIP_ICONS = { light: 'sunny-outline', distance: 'scan-outline', focus: 'hand-left-outline' };

export function FirstScanIntro() {
  return (
    <>
      <FramingIllustration />
      <PageTitle
        eyebrow={translate('capture.tipsEyebrow')}
        title={translate('capture.tipsTitle')}
      />
      <Card>
        <FeatureList catalogKey="capture.tips" icons={TIP_ICONS} />
      </Card>
    </>
  );
}

export function FollowUpIntro({ bump }) {
  const { data: overlayUri } = useOverlayPhotoUri(bump.id);
  if (overlayUri === undefined) return null;
  return (
    <>
      {overlayUri ? (
        <Photo uri={overlayUri} label={translate('camera.overlayPhoto')} style={styles.photo}>
          <PhotoBadge label={translate('camera.overlayPhoto')} />
        </Photo>
      ) : (
        <FramingIllustration />
      )}
      <PageTitle eyebrow={translate('capture.followUpEyebrow')} title={getBumpName(bump)} />
      <AppText>{translate(overlayUri ? 'capture.followUpMessage' : 'camera.centerHint')}</AppText>
    </>
  );
}

const styles = StyleSheet.create({ photo: { width: '100%', aspectRatio: 4 / 3 } });
