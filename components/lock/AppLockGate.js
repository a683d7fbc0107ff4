import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { CoveredContext } from '../../contexts/CoveredContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { translate } from '../../i18n';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { BrandMark } from '../common/BrandMark';
import { Button } from '../common/Button';
import { Column } from '../common/Flex';
import { ScrollScreen } from '../layout/Screen';

/** Covers `children` while the app is locked. They stay mounted, so that nothing typed is lost. */
export function AppLockGate({ children }) {
  const { appLock } = useServices();
  const { isLocked, isCovered } = useStore(appLock.store);
  const isHidden = isLocked || isCovered;
  return (
    <>
      <Column
        isFlexible
        aria-hidden={isHidden}
        collapsable={false}
        style={isHidden && styles.hidden}
      >
        <CoveredContext value={isHidden}>{children}</CoveredContext>
      </Column>
      {isHidden && (
        <View style={StyleSheet.absoluteFill}>{isLocked ? <LockScreen /> : <Cover />}</View>
      )}
    </>
  );
}

function Cover({ footer, children }) {
  return (
    <ScrollScreen footer={footer}>
      <Column gap="sm" style={styles.cover}>
        <BrandMark size={80} />
        {children}
      </Column>
    </ScrollScreen>
  );
}

function LockScreen() {
  const { appLock } = useServices();
  const [unlock] = useAction(appLock.unlock);
  const promptOnMount = useEffectEvent(unlock);
  useHardwareBack(() => BackHandler.exitApp());

  useEffect(() => {
    Keyboard.dismiss();
    promptOnMount();
  }, []);

  return (
    <Cover
      footer={<Button label={translate('lock.unlock')} icon="lock-open-outline" onPress={unlock} />}
    >
      <AppText variant="title" role="heading" isCentered style={styles.title}>
        {translate('lock.title')}
      </AppText>
      <AppText variant="callout" isCentered>
        {translate('lock.message')}
      </AppText>
    </Cover>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0, pointerEvents: 'none' },
  cover: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  title: { marginTop: SPACING.lg },
});
