import { useServices } from '../contexts/ServicesContext';
import { useToast } from '../contexts/ToastContext';
import { translate } from '../i18n';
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
