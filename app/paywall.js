import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../components/common/AppText';
import { BrandMark } from '../components/common/BrandMark';
import { Button, TextButton } from '../components/common/Button';
import { FeatureList } from '../components/common/FeatureList';
import { Row } from '../components/common/Flex';
import { PageTitle } from '../components/common/Titles';
import { FooterCaption, ScrollScreen } from '../components/layout/Screen';
import { PlanCard } from '../components/paywall/PlanCard';
import { useEntitlement } from '../contexts/EntitlementContext';
import { useOffering, usePurchase, useRestore } from '../hooks/useBilling';
import { useGoBack } from '../hooks/useGoBack';
import { translate } from '../i18n';
import { SPACING } from '../utils/theme';

const BENEFIT_ICONS = {
  scans: 'infinite-outline',
  details: 'reader-outline',
  chat: 'chatbubble-ellipses-outline',
  history: 'time-outline',
};

export default function PaywallScreen() {
  const { isSubscriber } = useEntitlement();
  const goBack = useGoBack();
  const offering = useOffering();
  const [purchase, isPurchasing] = usePurchase();
  const [restore, isRestoring] = useRestore();

  // A purchase, a restore and a delayed approval all close the Paywall this way.
  useFocusEffect(
    useCallback(() => {
      if (isSubscriber) goBack();
    }, [isSubscriber, goBack]),
  );

  const footer = (
    <>
      {offering.data && (
        <FooterCaption>{translate('paywall.priceSummary', { price: offering.data })}</FooterCaption>
      )}
      <Button
        label={translate('paywall.subscribe')}
        isLoading={isPurchasing}
        disabled={isRestoring}
        onPress={purchase}
      />
      <Row justify="space-around" isWrapping style={styles.links}>
        <TextButton
          label={translate('paywall.restore')}
          disabled={isPurchasing || isRestoring}
          onPress={restore}
        />
        <TextButton
          label={translate('about.terms.name')}
          color="textMuted"
          onPress={() => router.navigate('/about/terms')}
        />
        <TextButton
          label={translate('about.privacy.name')}
          color="textMuted"
          onPress={() => router.navigate('/about/privacy')}
        />
      </Row>
    </>
  );

  return (
    <ScrollScreen gap="lg" footer={footer}>
      <Row justify="space-between">
        <BrandMark size={52} />
        <TextButton label={translate('common.close')} onPress={goBack} />
      </Row>
      <PageTitle eyebrow={translate('subscriptionName')} title={translate('paywall.title')} />
      <FeatureList catalogKey="paywall.benefits" icons={BENEFIT_ICONS} />
      <PlanCard offering={offering} />
      <AppText variant="caption">{translate('paywall.renewalTerms')}</AppText>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ links: { marginVertical: -SPACING.sm } });
