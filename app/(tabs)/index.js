import { PageTitle } from '../../components/common/Titles';
import { AllowanceCard } from '../../components/home/AllowanceCard';
import { DueBumps } from '../../components/home/DueBumps';
import { LatestScans } from '../../components/home/LatestScans';
import { NewScanCard } from '../../components/home/NewScanCard';
import { ScrollScreen } from '../../components/layout/Screen';
import { useEntitlement } from '../../contexts/EntitlementContext';
import { useNow } from '../../hooks/useNow';
import { usePaywall } from '../../hooks/usePaywall';
import { translate } from '../../i18n';
import { formatWeekdayDate } from '../../utils/dateFormat';

export default function HomeScreen() {
  const { isSubscriber } = useEntitlement();
  const openPaywall = usePaywall();
  return (
    <ScrollScreen hasTabBar>
      <PageTitle eyebrow={formatWeekdayDate(useNow())} title={translate('home.title')} />
      <NewScanCard />
      {!isSubscriber && <AllowanceCard onUpgrade={openPaywall} />}
      <DueBumps />
      <LatestScans openPaywall={openPaywall} />
    </ScrollScreen>
  );
}
