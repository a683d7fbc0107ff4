import { router } from 'expo-router';
import { View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { translate } from '../../i18n';
import { RADII, SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

export function NewScanCard() {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={translate('home.newScan')}
      onPress={() => router.navigate('/capture')}
      style={styles.card}
    >
      <Svg width={140} height={150} style={styles.dots}>
        <G fill={colors.onPrimary}>
          <Circle cx={124} cy={36} r={54} opacity={0.13} />
          <Circle cx={44} cy={41} r={17} opacity={0.2} />
          <Circle cx={65} cy={90} r={7} opacity={0.3} />
          <Circle cx={107} cy={122} r={13} opacity={0.2} />
        </G>
      </Svg>
      <View style={styles.iconCircle}>
        <Icon name="camera" size={24} color="primary" />
      </View>
      <AppText variant="title" color="onPrimary">
        {translate('home.newScan')}
      </AppText>
      <AppText color="onPrimary">{translate('home.newScanHint')}</AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    overflow: 'hidden',
    padding: 20,
    borderRadius: RADII.photo,
    backgroundColor: colors.primary,
  },
  dots: { position: 'absolute', top: 0, right: 0 },
  iconCircle: {
    width: 52,
    height: 52,
    marginBottom: SPACING.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.onPrimary,
  },
}));
