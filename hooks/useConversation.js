import { useServices } from '../contexts/ServicesContext';
import { useToast } from '../contexts/ToastContext';
import { isEmergencyMessage } from '../domain/emergency';
import { translate } from '../i18n';
import { announce } from '../utils/announce';
import { getErrorMessage } from '../utils/labels';
import { useAction } from './useAction';
import { useLocalListQuery } from './useLocalQuery';

/** The messages (newest first) and the actions that send one. */
export function useConversation() {
  const { chat } = useServices();
  const toast = useToast();
  const query = useLocalListQuery(['messages'], chat.listMessages);

  function showDeliveryError(error) {
    const isRefusal = error.code === 'unreadable_result';
    toast.showError(isRefusal ? translate('chat.noAnswer') : getErrorMessage(error));
  }

  const [sendMessage] = useAction(async (text, onStored) => {
    // Spoken here and not by the notice, which also appears under earlier messages.
    if (isEmergencyMessage(text)) announce(translate('chat.emergency.title'));
    const { delivery } = await chat.sendMessage(text);
    delivery.catch(showDeliveryError);
    onStored?.();
  });
  const [retryMessage] = useAction(async (message) => {
    const { delivery } = await chat.retryMessage(message);
    delivery.catch(showDeliveryError);
  });

  const isAwaitingReply = query.data?.[0]?.status === 'sending';
  return { query, isAwaitingReply, sendMessage, retryMessage };
}
