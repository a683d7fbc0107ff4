import { BlurTargetView, BlurView } from 'expo-blur';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { translate } from '../../i18n';
import { RADII, SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Column } from '../common/Flex';
import { CausesCard } from './AnalysisDetails';

/** The blur covers placeholder text. The locked text is not in the view tree. */
export function LockedDetails({ onUnlock }) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const blurTargetRef = useRef(null);
  return (
    <Column gap="sm">
      <View style={styles.container} testID="locked-details">
        <BlurTargetView ref={blurTargetRef} style={styles.target}>
          <View aria-hidden>
            <CausesCard causes={[translate('result.locked.placeholder')]} triggers={[]} />
          </View>
        </BlurTargetView>
        <BlurView
          intensity={28}
          tint={scheme}
          blurMethod="dimezisBlurView"
          blurTarget={blurTargetRef}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.overlay}>
          <Button
            label={translate('result.locked.unlock')}
            icon="lock-open-outline"
            onPress={onUnlock}
            style={styles.button}
          />
        </View>
      </View>
      <AppText variant="caption" isCentered>
        {translate('result.locked.contents')}
      </AppText>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  target: { margin: -1, backgroundColor: colors.surface },
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
  },
  button: { maxWidth: '100%', paddingHorizontal: SPACING.xl },
}));
