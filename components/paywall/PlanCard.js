import { createStylesHook } from '../../hooks/useTheme';
import { translate } from '../../i18n';
import { AppText } from '../common/AppText';
import { TextButton } from '../common/Button';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Flex';
import { Icon } from '../common/Icon';
import { SkeletonBlock } from '../common/Skeleton';

function Price({ offering }) {
  if (offering.data) {
    return (
      <AppText variant="bodyStrong">{translate('paywall.price', { price: offering.data })}</AppText>
    );
  }
  if (!offering.isFetching)
    return <TextButton label={translate('common.tryAgain')} onPress={offering.refetch} />;
  return (
    <Row accessible role="progressbar" aria-label={translate('paywall.loadingPrice')}>
      <SkeletonBlock width={96} height={18} />
    </Row>
  );
}

/** The weekly plan. `offering` is the query for the store's price. */
export function PlanCard({ offering }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Icon name="checkmark-circle" size={24} color="primary" />
      <Row gap="sm" isWrapping style={styles.content}>
        <Column style={styles.text}>
          <AppText variant="bodyStrong">{translate('paywall.planName')}</AppText>
          <AppText variant="caption" color={offering.isError ? 'severe' : 'textMuted'}>
            {translate(offering.isError ? 'paywall.priceFailed' : 'paywall.planHint')}
          </AppText>
        </Column>
        <Price offering={offering} />
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', borderWidth: 2, borderColor: colors.primary },
  content: { flex: 1 },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
}));
