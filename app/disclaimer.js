import { DisclaimerPoints } from '../components/about/DisclaimerPoints';
import { BrandMark } from '../components/common/BrandMark';
import { Button } from '../components/common/Button';
import { PageTitle } from '../components/common/Titles';
import { FooterCaption, ScrollScreen } from '../components/layout/Screen';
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

  // The consent is pinned with its button, so that it is visible on the smallest screen.
  const footer = (
    <>
      <Button label={translate('disclaimer.accept')} onPress={accept} />
      <FooterCaption>{translate('disclaimer.consent')}</FooterCaption>
    </>
  );

  return (
    <ScrollScreen gap="xl" footer={footer}>
      <BrandMark />
      <PageTitle eyebrow={translate('disclaimer.eyebrow')} title={translate('disclaimer.title')} />
      <DisclaimerPoints />
    </ScrollScreen>
  );
}
