import { router, useIsFocused } from 'expo-router';
import { useServices } from '../../contexts/ServicesContext';
import { useSheet } from '../../contexts/SheetContext';
import { getCareWarning } from '../../domain/careWarning';
import { useAction } from '../../hooks/useAction';
import { useGoBack } from '../../hooks/useGoBack';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useNow } from '../../hooks/useNow';
import { usePaywall } from '../../hooks/usePaywall';
import { useAllowance } from '../../hooks/useScans';
import { createStylesHook } from '../../hooks/useTheme';
import { translate } from '../../i18n';
import { formatRelativeDateTime } from '../../utils/dateFormat';
import { playSuccessHaptic } from '../../utils/haptics';
import { RADII, SPACING } from '../../utils/theme';
import { BumpFields } from '../bump/BumpFields';
import { ButtonRow, IconButton, TextButton } from '../common/Button';
import { ListCard } from '../common/Card';
import { Notice } from '../common/Notice';
import { Photo, PhotoBadge } from '../common/Photo';
import { Header } from '../layout/Header';
import { ScrollScreen } from '../layout/Screen';
import { CareBanner } from '../scan/CareBanner';
import { WarningSignsRow } from '../scan/WarningSignsRow';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { BumpSelector } from './BumpSelector';

/** The second step of Capture. `details` is `{bumpId, label, bodyArea, warningSigns}`. */
export function PreviewStep({ draft, details, onChangeDetails }) {
  const styles = useStyles();
  const { capture, scanReader } = useServices();
  const sheet = useSheet();
  const goBack = useGoBack();
  const openPaywall = usePaywall();
  const now = useNow();
  const isOverAllowance = useAllowance().data?.canAnalyze === false;
  const careWarning = getCareWarning(details);

  const [save, isSaving] = useAction(async ({ shouldAnalyze }) => {
    const scanId = await capture.saveDraft({ ...details, shouldAnalyze });
    playSuccessHaptic();
    router.replace(shouldAnalyze ? `/analyzing/${scanId}` : `/scan/${scanId}`);
  });
  const [analyze] = useAction(async () => {
    const saveAndAnalyze = () => save({ shouldAnalyze: true });
    const { canAnalyze } = await scanReader.getAllowance();
    if (canAnalyze) await saveAndAnalyze();
    else openPaywall(saveAndAnalyze);
  });
  const [retake] = useAction(capture.discardDraft);
  const [rotate, isRotating] = useAction(capture.rotateDraft);

  function confirmClose() {
    async function discardAndClose() {
      await capture.discardDraft();
      goBack();
    }
    sheet.open(
      <ConfirmSheet catalogKey="capture.discardConfirmation" onConfirm={discardAndClose} />,
    );
  }
  useHardwareBack(confirmClose, useIsFocused());

  const footer = (
    <>
      <ButtonRow
        buttons={[
          {
            label: translate('capture.retake'),
            variant: 'tinted',
            disabled: isRotating,
            onPress: retake,
          },
          {
            label: translate('capture.analyze'),
            icon: 'sparkles',
            isLoading: isSaving,
            disabled: isRotating,
            onPress: analyze,
          },
        ]}
      />
      {isOverAllowance && (
        <TextButton
          label={translate('capture.saveWithoutAnalysis')}
          disabled={isRotating}
          onPress={() => save({ shouldAnalyze: false })}
        />
      )}
    </>
  );

  return (
    <ScrollScreen
      gap="lg"
      header={<Header title={translate('capture.title')} onClose={confirmClose} />}
      footer={footer}
      scrollResetKey={details.warningSigns.join()}
    >
      {careWarning && <CareBanner careWarning={careWarning} />}
      <Photo uri={draft.photoUri} label={translate('photo.label')} style={styles.photo}>
        <PhotoBadge label={formatRelativeDateTime(draft.takenAt, now)} />
        <IconButton
          label={translate('capture.rotate')}
          icon="refresh"
          color="onPhoto"
          disabled={isRotating}
          onPress={rotate}
          style={styles.rotateButton}
        />
      </Photo>
      {isOverAllowance && (
        <Notice
          icon="hourglass-outline"
          title={translate('home.scansLeft', { count: 0 })}
          messages={[translate('capture.overAllowance')]}
        />
      )}
      <BumpSelector bumpId={details.bumpId} onChange={(bumpId) => onChangeDetails({ bumpId })} />
      {!details.bumpId && <BumpFields details={details} onChange={onChangeDetails} />}
      <ListCard>
        <WarningSignsRow
          warningSigns={details.warningSigns}
          onChange={(warningSigns) => onChangeDetails({ warningSigns })}
        />
      </ListCard>
    </ScrollScreen>
  );
}

const useStyles = createStylesHook((colors) => ({
  photo: { width: '100%', aspectRatio: 4 / 3 },
  rotateButton: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.photoScrim,
  },
}));
