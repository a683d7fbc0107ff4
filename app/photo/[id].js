import { Redirect, useLocalSearchParams } from 'expo-router';
import { RecordFallbackScreen } from '../../components/common/QueryFallback';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ZoomablePhoto } from '../../components/photo/ZoomablePhoto';
import { useGoBack } from '../../hooks/useGoBack';
import { useScan } from '../../hooks/useScans';
import { translate } from '../../i18n';
import { formatFullDate } from '../../utils/dateFormat';

export default function PhotoScreen() {
  const { id } = useLocalSearchParams();
  const goBack = useGoBack();
  const query = useScan(id);
  const scan = query.data;
  if (!scan) return <RecordFallbackScreen title={translate('photo.title')} query={query} />;
  if (scan.isLocked) return <Redirect href={`/scan/${id}`} />;
  return (
    <Screen header={<Header title={formatFullDate(scan.takenAt)} onClose={goBack} />}>
      <ZoomablePhoto uri={scan.photoUri} />
    </Screen>
  );
}
