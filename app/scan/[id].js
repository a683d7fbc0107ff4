import { router, useLocalSearchParams } from 'expo-router';
import { Button } from '../../components/common/Button';
import { RecordFallbackScreen } from '../../components/common/QueryFallback';
import { Header } from '../../components/layout/Header';
import { FooterCaption, Screen, ScrollScreen } from '../../components/layout/Screen';
import { AnalysisDetails } from '../../components/scan/AnalysisDetails';
import { AnalysisSummary } from '../../components/scan/AnalysisSummary';
import { CareBanner } from '../../components/scan/CareBanner';
import { LockedDetails } from '../../components/scan/LockedDetails';
import { LockedScanState } from '../../components/scan/LockedScanState';
import { ScanPhoto } from '../../components/scan/ScanPhoto';
import { ScanRecordCard } from '../../components/scan/ScanRecordCard';
import { UnanalyzedStatus } from '../../components/scan/UnanalyzedStatus';
import { useScanMenu } from '../../components/scan/useScanMenu';
import { useServices } from '../../contexts/ServicesContext';
import { useLeaveOnDeletion } from '../../hooks/useLeaveOnDeletion';
import { usePaywall } from '../../hooks/usePaywall';
import { useScan } from '../../hooks/useScans';
import { translate } from '../../i18n';

export default function ResultScreen() {
  const { id } = useLocalSearchParams();
  const query = useScan(id);
  const isDeleted = useLeaveOnDeletion(query.data);
  // This hook lives here because subscribing reloads the scan, which unmounts `Result`.
  const openPaywall = usePaywall();

  if (isDeleted) return <Screen />;
  if (!query.data) return <RecordFallbackScreen title={translate('result.title')} query={query} />;
  return <Result scan={query.data} openPaywall={openPaywall} />;
}

function Result({ scan, openPaywall }) {
  const { chat } = useServices();
  const openMenu = useScanMenu(scan);
  const { analysis } = scan;

  function openChat() {
    chat.attachScan(scan.id);
    router.dismissTo('/chat');
  }

  const footer = (
    <>
      {analysis && (
        <Button
          label={translate('result.askAssistant')}
          icon="chatbubble-ellipses-outline"
          variant={analysis.hasDetails ? 'filled' : 'tinted'}
          onPress={analysis.hasDetails ? openChat : () => openPaywall(openChat)}
        />
      )}
      <FooterCaption>{translate('result.disclaimer')}</FooterCaption>
    </>
  );

  return (
    <ScrollScreen
      header={
        <Header title={translate(analysis ? 'result.title' : 'scan.title')} onOpenMenu={openMenu} />
      }
      footer={footer}
      scrollResetKey={scan.warningSigns.join()}
    >
      {scan.careWarning && <CareBanner careWarning={scan.careWarning} />}
      {scan.isLocked ? <LockedScanState /> : <UnlockedScan scan={scan} openPaywall={openPaywall} />}
    </ScrollScreen>
  );
}

function UnlockedScan({ scan, openPaywall }) {
  const { analysis } = scan;
  return (
    <>
      <ScanPhoto scan={scan} />
      {analysis ? (
        <AnalysisSummary analysis={analysis} />
      ) : (
        <UnanalyzedStatus scan={scan} openPaywall={openPaywall} />
      )}
      {analysis?.hasDetails && <AnalysisDetails analysis={analysis} />}
      {analysis && !analysis.hasDetails && <LockedDetails onUnlock={openPaywall} />}
      <ScanRecordCard scan={scan} />
    </>
  );
}
