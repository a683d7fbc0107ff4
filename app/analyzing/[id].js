import { Redirect, useLocalSearchParams } from 'expo-router';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Column } from '../../components/common/Flex';
import { Notice } from '../../components/common/Notice';
import { Photo } from '../../components/common/Photo';
import { RecordFallbackScreen } from '../../components/common/QueryFallback';
import { Header } from '../../components/layout/Header';
import { ScrollScreen } from '../../components/layout/Screen';
import { AnalysisOutcomeActions } from '../../components/scan/AnalysisOutcomeActions';
import { AnalyzingPhoto } from '../../components/scan/AnalyzingPhoto';
import { CareBanner } from '../../components/scan/CareBanner';
import { usePhaseMessage } from '../../components/scan/usePhaseMessage';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useGoBack } from '../../hooks/useGoBack';
import { useScan } from '../../hooks/useScans';
import { useTheme } from '../../hooks/useTheme';
import { translate } from '../../i18n';
import { SPACING } from '../../utils/theme';

/** Shows a scan's progress. The queue does the work, so leaving this screen cancels nothing. */
export default function AnalyzingScreen() {
  const { id } = useLocalSearchParams();
  const query = useScan(id);
  const scan = query.data;
  if (!scan) return <RecordFallbackScreen title={translate('capture.title')} query={query} />;
  if (scan.status === 'done' || scan.isLocked) return <Redirect href={`/scan/${id}`} />;
  return <AnalysisProgress scan={scan} />;
}

function AnalysisProgress({ scan }) {
  const { colors } = useTheme();
  const goBack = useGoBack();
  const { phase, isInProgress, icon, tone, title, messages } = usePhaseMessage(scan);
  useAnnouncement(title);

  return (
    <ScrollScreen
      header={<Header title={translate('capture.title')} onClose={goBack} />}
      footer={!isInProgress && <AnalysisOutcomeActions scan={scan} phase={phase} />}
    >
      {scan.careWarning && <CareBanner careWarning={scan.careWarning} />}
      {isInProgress ? (
        <>
          <AnalyzingPhoto uri={scan.photoUri} />
          <Column gap="sm" style={styles.status}>
            <ActivityIndicator size="large" color={colors.primary} aria-label={title} />
            <AppText variant="title" role="heading" isCentered>
              {title}
            </AppText>
            <AppText variant="callout" isCentered>
              {messages[0]}
            </AppText>
          </Column>
        </>
      ) : (
        <>
          <Notice
            icon={icon}
            tone={tone === 'neutral' ? 'moderate' : tone}
            title={title}
            messages={messages}
          />
          <Photo uri={scan.photoUri} label={translate('photo.label')} style={styles.photo} />
        </>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  status: { paddingTop: SPACING.xl, paddingHorizontal: SPACING.lg },
  photo: { width: '100%', aspectRatio: 1 },
});
