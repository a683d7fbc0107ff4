import { StyleSheet, View } from 'react-native';
import { useToneColors } from '../../hooks/useTheme';
import { RADII, SPACING, TONES } from '../../utils/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column } from './Flex';

/** A tinted message. The `severe` tone has an outline, and `isFilled` is the strongest form. */
export function Notice({ tone = 'info', icon, title, messages, isFilled, children, ...props }) {
  const { foreground, tint } = useToneColors(tone);
  const titleColor = isFilled ? 'onPrimary' : TONES[tone].foreground;
  const colorStyle = {
    backgroundColor: isFilled ? foreground : tint,
    borderColor: tone === 'severe' ? foreground : tint,
  };
  return (
    <View style={[styles.notice, colorStyle]} {...props}>
      <Icon name={icon} size={22} color={titleColor} />
      <Column gap="xs" isFlexible>
        <AppText variant="bodyStrong" color={titleColor}>
          {title}
        </AppText>
        {messages.filter(Boolean).map((message) => (
          <AppText key={message} variant="callout" color={isFilled ? 'onPrimary' : 'textBody'}>
            {message}
          </AppText>
        ))}
        {children}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
});
