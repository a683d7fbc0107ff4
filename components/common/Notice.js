import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useToneColors } from '../../hooks/useTheme';
import { joinSpoken } from '../../utils/labels';
import { RADII, SPACING, TONES } from '../../utils/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column } from './Flex';

/**
 * A tinted message. The `severe` tone has an outline, and `isFilled` is the strongest form. With
 * role="alert", a screen reader speaks it when it appears.
 */
export function Notice({ tone = 'info', icon, title, messages, isFilled, ...props }) {
  useAnnouncement(props.role === 'alert' && joinSpoken(title, ...messages));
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
