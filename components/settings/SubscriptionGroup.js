import { useEntitlement } from '../../contexts/EntitlementContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useRestore } from '../../hooks/useBilling';
import { usePaywall } from '../../hooks/usePaywall';
import { translate } from '../../i18n';
import { BrandMark } from '../common/BrandMark';
import { TextButton } from '../common/Button';
import { ListCard } from '../common/Card';
import { StatusChip } from '../common/Chip';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { LabeledGroup } from '../common/Titles';
import { SIZES } from '../../utils/theme';

export function SubscriptionGroup() {
  const { links } = useServices();
  const { isSubscriber } = useEntitlement();
  const openPaywall = usePaywall();
  const [restore, isRestoring] = useRestore();
  const [openSubscriptionPage] = useAction(links.openSubscriptionPage);
  const brandMark = <BrandMark size={SIZES.iconTile} />;

  return (
    <LabeledGroup label={translate('settings.subscription')}>
      <ListCard>
        {isSubscriber ? (
          <ListRow
            leading={brandMark}
            title={translate('subscriptionName')}
            subtitle={translate('settings.subscriberHint')}
            trailing={<StatusChip tone="mild" label={translate('settings.active')} />}
          />
        ) : (
          <ListRow
            leading={brandMark}
            title={translate('settings.freePlan')}
            subtitle={translate('settings.freePlanHint')}
            trailing={<TextButton label={translate('settings.upgrade')} onPress={openPaywall} />}
          />
        )}
        <ListRow
          icon="card-outline"
          title={translate('settings.manageSubscription')}
          trailing={<Icon name="open-outline" size={16} color="textMuted" />}
          onPress={openSubscriptionPage}
        />
        {!isSubscriber && (
          <ListRow
            icon="refresh-outline"
            title={translate('settings.restore')}
            trailing={null}
            disabled={isRestoring}
            onPress={restore}
          />
        )}
      </ListCard>
    </LabeledGroup>
  );
}
