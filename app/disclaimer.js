import { DisclaimerPoints } from '../components/about/DisclaimerPoints';
import { AppText } from '../components/common/AppText';
import { BrandMark } from '../components/common/BrandMark';
import { Button } from '../components/common/Button';
import { PageTitle } from '../components/common/Titles';
import { ScrollScreen } from '../components/layout/Screen';
import { useServices } from '../contexts/ServicesContext';
import { useAction } from '../hooks/useAction';
import { translate } from '../i18n';
import { playSuccessHaptic } from '../utils/haptics';

export default function DisclaimerScreen() {
  const { appState, clock } = useServices();
  const [accept] = useAction(async () => {
    await appState.update({ disclaimerAcceptedAt: clock.getNow().toISOString() });
    playSuccessHaptic();
  });

  return (
    <ScrollScreen
      gap="xl"
      footer={<Button label={translate('disclaimer.accept')} onPress={accept} />}
    >
      <BrandMark />
      <PageTitle eyebrow={translate('disclaimer.eyebrow')} title={translate('disclaimer.title')} />
      <DisclaimerPoints />
      <AppText variant="caption">{translate('disclaimer.consent')}</AppText>
    </ScrollScreen>
  );
}
