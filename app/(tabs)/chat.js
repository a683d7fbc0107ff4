import { Conversation } from '../../components/chat/Conversation';
import { StateView } from '../../components/common/StateView';
import { PageTitle } from '../../components/common/Titles';
import { ScrollScreen } from '../../components/layout/Screen';
import { useEntitlement } from '../../contexts/EntitlementContext';
import { usePaywall } from '../../hooks/usePaywall';
import { translate } from '../../i18n';

/** The tab itself opens the Paywall for a free user, who gets here by a deep link or a lapse. */
export default function ChatScreen() {
  const { isSubscriber } = useEntitlement();
  const openPaywall = usePaywall();
  if (isSubscriber) return <Conversation />;
  return (
    <ScrollScreen hasTabBar>
      <PageTitle eyebrow={translate('chat.eyebrow')} title={translate('tabs.chat')} />
      <StateView
        icon="lock-closed-outline"
        title={translate('chat.locked.title')}
        message={translate('chat.locked.message')}
        action={{ label: translate('chat.locked.action'), onPress: openPaywall }}
      />
    </ScrollScreen>
  );
}
