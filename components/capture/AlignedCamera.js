import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { createStylesHook } from '../../hooks/useTheme';
import { translate } from '../../i18n';
import { playSelectionHaptic } from '../../utils/haptics';
import { RADII } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/Button';
import { Row } from '../common/Flex';
import { Photo } from '../common/Photo';
import { SegmentedControl } from '../common/SegmentedControl';
import { StateView } from '../common/StateView';
import { LabeledGroup } from '../common/Titles';
import { Touchable } from '../common/Touchable';
import { ScrollScreen } from '../layout/Screen';

const OVERLAY_OPACITIES = { off: 0, faint: 0.25, medium: 0.45, strong: 0.7 };

/**
 * A live view under the previous photo. The frame is square, so that a centred square crop of the
 * picture holds what the user saw. The camera turns the picture when the phone is held sideways, and
 * "Rotate" on the preview turns it back.
 */
export function AlignedCamera({ header, overlayUri, onCapture }) {
  const styles = useStyles();
  const cameraRef = useRef(null);
  const [cameraState, setCameraState] = useState('starting');
  const [facing, setFacing] = useState('back');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [overlayLevel, setOverlayLevel] = useState('medium');
  const isBackCamera = facing === 'back';

  const [takePhoto, isTakingPhoto] = useAction(async () => {
    playSelectionHaptic();
    const { uri } = await cameraRef.current.takePictureAsync();
    await onCapture({ uri });
  });

  if (cameraState === 'failed') {
    return (
      <ScrollScreen header={header}>
        <StateView
          icon="camera-outline"
          title={translate('camera.failed.title')}
          message={translate('camera.failed.message')}
          action={{
            label: translate('common.tryAgain'),
            onPress: () => setCameraState('starting'),
          }}
        />
      </ScrollScreen>
    );
  }

  const controls = (
    <Row justify="space-around">
      <IconButton
        role="switch"
        aria-checked={isTorchOn && isBackCamera}
        label={translate('camera.torch')}
        icon={isTorchOn && isBackCamera ? 'flashlight' : 'flashlight-outline'}
        color="primary"
        disabled={!isBackCamera}
        onPress={() => setIsTorchOn(!isTorchOn)}
        style={styles.sideButton}
      />
      <Touchable
        aria-label={translate('camera.shutter')}
        disabled={cameraState !== 'ready' || isTakingPhoto}
        onPress={takePhoto}
        style={styles.shutter}
      >
        <View style={styles.shutterCenter} />
      </Touchable>
      <IconButton
        label={translate('camera.flip')}
        icon="camera-reverse-outline"
        color="primary"
        onPress={() => setFacing(isBackCamera ? 'front' : 'back')}
        style={styles.sideButton}
      />
    </Row>
  );

  return (
    <ScrollScreen gap="lg" header={header} footer={controls}>
      <View style={styles.frame} testID="camera-frame">
        <CameraView
          ref={cameraRef}
          facing={facing}
          // The front preview is mirrored, and this mirrors its picture to match.
          mirror={!isBackCamera}
          enableTorch={isTorchOn && isBackCamera}
          onCameraReady={() => setCameraState('ready')}
          onMountError={() => setCameraState('failed')}
          style={StyleSheet.absoluteFill}
        />
        {overlayUri && (
          <View
            testID="camera-overlay"
            style={[styles.overlay, { opacity: OVERLAY_OPACITIES[overlayLevel] }]}
          >
            <Photo
              uri={overlayUri}
              label={translate('camera.overlayPhoto')}
              style={StyleSheet.absoluteFill}
            />
          </View>
        )}
      </View>
      {overlayUri && (
        <LabeledGroup label={translate('camera.overlayPhoto')}>
          <SegmentedControl
            label={translate('camera.overlayOpacity')}
            options={Object.keys(OVERLAY_OPACITIES).map((value) => ({
              value,
              label: translate(`camera.overlayLevels.${value}`),
            }))}
            value={overlayLevel}
            onChange={setOverlayLevel}
          />
        </LabeledGroup>
      )}
      <AppText variant="callout" isCentered>
        {translate(overlayUri ? 'camera.alignHint' : 'camera.centerHint')}
      </AppText>
    </ScrollScreen>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    width: '100%',
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: RADII.photo,
    backgroundColor: colors.photoBackground,
  },
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  sideButton: {
    width: 52,
    height: 52,
    borderRadius: RADII.pill,
    backgroundColor: colors.primaryTint,
  },
  shutter: {
    width: 72,
    height: 72,
    padding: 4,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: colors.primary,
  },
  shutterCenter: { flex: 1, borderRadius: RADII.pill, backgroundColor: colors.primary },
}));
