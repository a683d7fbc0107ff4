import { useEffect, useState } from 'react';
import { Modal, Platform, Pressable, StyleSheet, Text, View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToneColors } from '../../hooks/useTheme';
import { RADII, SPACING } from '../../utils/theme';
import { TEXT_STYLES } from '../../utils/typography';
import { DevMenu } from './DevMenu';

const BADGE_HEIGHT = 16;

/** Reads `{usesFixtures, fixtureNames}` from the dev server, and again after each response. */
function useModelInfo(httpClient) {
  const [modelInfo, setModelInfo] = useState({ usesFixtures: true, fixtureNames: [] });
  useEffect(() => {
    const loadModelInfo = () =>
      fetch(`${httpClient.defaults.baseURL}/dev/model`)
        .then((response) => response.json())
        .then(setModelInfo, (error) =>
          console.info(`The dev server is not reachable: ${error.message}`),
        );
    loadModelInfo();
    const interceptorId = httpClient.interceptors.response.use((response) => {
      loadModelInfo();
      return response;
    });
    return () => httpClient.interceptors.response.eject(interceptorId);
  }, [httpClient]);
  return modelInfo;
}

function Badge({ label, onPress }) {
  const { foreground, tint } = useToneColors('info');
  const { top } = useSafeAreaInsets();
  // Android's status bar takes the touches inside its inset.
  const badgeTop = Platform.OS === 'android' ? top : top - BADGE_HEIGHT + 2;
  return (
    <Pressable
      role="button"
      testID="dev-badge"
      hitSlop={SPACING.sm}
      onPress={onPress}
      style={[styles.badge, { top: badgeTop, backgroundColor: tint }]}
    >
      <Text allowFontScaling={false} style={[TEXT_STYLES.tab, { color: foreground }]}>
        {label}
      </Text>
    </Pressable>
  );
}

/** The "Sample results" badge, which opens the dev menu. */
export function DevOverlay({ services }) {
  const { usesFixtures, fixtureNames } = useModelInfo(services.httpClient);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const closeMenu = () => setIsMenuOpen(false);
  return (
    <View style={styles.overlay}>
      <SafeAreaProvider style={styles.overlay}>
        <Badge
          label={usesFixtures ? 'Sample results' : 'Dev menu'}
          onPress={() => setIsMenuOpen(true)}
        />
        <Modal visible={isMenuOpen} onRequestClose={closeMenu}>
          <DevMenu
            services={services}
            fixtureNames={usesFixtures ? fixtureNames : []}
            onClose={closeMenu}
          />
        </Modal>
      </SafeAreaProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  badge: {
    position: 'absolute',
    alignSelf: 'center',
    height: BADGE_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
  },
});
