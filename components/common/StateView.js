import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useToneColors } from '../../hooks/useTheme';
import { SPACING, TONES } from '../../utils/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { Column } from './Flex';

const ILLUSTRATION_SIZE = { width: 152, height: 112 };

function DotIllustration({ icon, tone = 'primary' }) {
  const { foreground, tint } = useToneColors(tone);
  return (
    <View style={styles.illustration} aria-hidden>
      <Svg {...ILLUSTRATION_SIZE} style={StyleSheet.absoluteFill}>
        <Circle cx={76} cy={56} r={46} fill={tint} />
        <Circle cx={124} cy={20} r={15} fill={foreground} opacity={0.26} />
        <Circle cx={137} cy={58} r={6} fill={foreground} opacity={0.5} />
        <Circle cx={22} cy={88} r={10} fill={foreground} opacity={0.18} />
        <Circle cx={14} cy={58} r={4} fill={foreground} opacity={0.36} />
      </Svg>
      <View>
        <Icon name={icon} size={36} color={TONES[tone].foreground} />
      </View>
    </View>
  );
}

/** An empty, denied or error state. `action` holds the props of its Button. */
export function StateView({ icon, tone, title, message, action }) {
  return (
    <Column gap="lg" style={styles.container}>
      <DotIllustration icon={icon} tone={tone} />
      <Column gap="xs" style={styles.text}>
        <AppText variant="title" role="heading" isCentered>
          {title}
        </AppText>
        <AppText variant="callout" isCentered>
          {message}
        </AppText>
      </Column>
      {action && <Button style={styles.action} {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.lg,
  },
  illustration: { ...ILLUSTRATION_SIZE, alignItems: 'center', justifyContent: 'center' },
  text: { width: '100%', maxWidth: 320 },
  action: { minWidth: 200, maxWidth: '100%', paddingHorizontal: SPACING.xl },
});
