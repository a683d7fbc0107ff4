import { StyleSheet, View } from 'react-native';
import { joinSpoken } from '../../utils/labels';
import { SIZES, SPACING } from '../../utils/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Flex';
import { Touchable } from './Touchable';

/**
 * A row with an icon tile (or `leading`), a title and an optional subtitle. With `onPress` it is a
 * control, and shows a chevron unless `trailing` is given.
 */
export function ListRow({ icon, tone, leading, title, subtitle, trailing, onPress, ...props }) {
  const chevron = onPress && <Icon name="chevron-forward" size={16} color="textMuted" />;
  const content = (
    <>
      {leading ?? (icon && <IconTile name={icon} tone={tone} />)}
      <Column isFlexible>
        <AppText color={tone === 'severe' ? 'severe' : 'textPrimary'}>{title}</AppText>
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
      </Column>
      {trailing === undefined ? chevron : trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={joinSpoken(title, subtitle)}
      onPress={onPress}
      style={styles.row}
      {...props}
    >
      {content}
    </Touchable>
  );
}

/** A ListRow that is one option of a list. `role` is 'radio' or 'checkbox'. */
export function OptionRow({ isSelected, role = 'radio', ...props }) {
  const icons =
    role === 'radio' ? ['checkmark-circle', 'ellipse-outline'] : ['checkbox', 'square-outline'];
  const indicator = isSelected ? (
    <Icon name={icons[0]} size={24} color="primary" />
  ) : (
    <Icon name={icons[1]} size={24} color="textMuted" />
  );
  return <ListRow role={role} aria-checked={isSelected} trailing={indicator} {...props} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
