import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../hooks/useTheme';
import { RADII, SHADOWS, SIZES, SPACING } from '../../utils/theme';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Row } from './Flex';

export function Card({ isPadded = true, style, ...props }) {
  const styles = useStyles();
  return <View style={[styles.card, isPadded && styles.padded, style]} {...props} />;
}

/** A card under an icon tile and a title. */
export function TitledCard({ icon, title, children }) {
  const styles = useStyles();
  return (
    <Card>
      <Row gap="md">
        <IconTile name={icon} />
        <AppText variant="bodyStrong" role="heading" style={styles.title}>
          {title}
        </AppText>
      </Row>
      {children}
    </Card>
  );
}

/** A card of ListRows with separators between them. */
export function ListCard({ children }) {
  const styles = useStyles();
  return (
    <Card isPadded={false}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <View style={styles.separator} />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADII.card,
    boxShadow: SHADOWS.card,
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  title: { flex: 1 },
  separator: {
    height: 1,
    marginLeft: SPACING.md * 2 + SIZES.iconTile,
    backgroundColor: colors.border,
  },
}));
