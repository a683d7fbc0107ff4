import { useQuery } from '@tanstack/react-query';
import { useServices } from '../contexts/ServicesContext';
import { useToast } from '../contexts/ToastContext';
import { translate } from '../i18n';
import { playSuccessHaptic } from '../utils/haptics';
import { useAction } from './useAction';

export function useOffering() {
  const { entitlement } = useServices();
  return useQuery({ queryKey: ['offering'], queryFn: entitlement.getOffering });
}

function useBillingAction(operation) {
  const toast = useToast();
  return useAction(operation, (error) => {
    const defaultValue = translate('errors.unexpected');
    const message = translate(`billing.errors.${error.code}`, { defaultValue });
    if (error.code === 'cancelled') toast.showInfo(message);
    else toast.showError(message);
  });
}

export function usePurchase() {
  const { entitlement } = useServices();
  const toast = useToast();
  return useBillingAction(async () => {
    if ((await entitlement.purchase()) === 'pending') {
      toast.showInfo(translate('billing.pending'));
      return;
    }
    playSuccessHaptic();
    toast.showSuccess(translate('billing.subscribed'));
  });
}

export function useRestore() {
  const { entitlement } = useServices();
  const toast = useToast();
  return useBillingAction(async () => {
    if (await entitlement.restore()) toast.showSuccess(translate('billing.restored'));
    else toast.showInfo(translate('billing.nothingToRestore'));
  });
}
