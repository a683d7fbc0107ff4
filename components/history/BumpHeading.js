import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { translate } from '../../i18n';
import { getBumpAreaCaption, getBumpName, joinCaption, joinSpoken } from '../../utils/labels';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Row } from '../common/Flex';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

/** The heading of a bump's scans in History. It opens Bump detail. */
export function BumpHeading({ bump }) {
  const name = getBumpName(bump);
  const caption = joinCaption(
    bump.archived && translate('bump.healed'),
    getBumpAreaCaption(bump),
    translate('counts.scans', { count: bump.scanCount }),
  );
  return (
    <Touchable
      aria-label={joinSpoken(name, caption)}
      onPress={() => router.navigate(`/bump/${bump.id}`)}
      style={styles.heading}
    >
      <AppText variant="heading" style={styles.shrinkable}>
        {name}
      </AppText>
      <Row gap="xs" style={styles.shrinkable}>
        <AppText variant="caption" style={styles.shrinkable}>
          {caption}
        </AppText>
        <Icon name="chevron-forward" size={14} color="textMuted" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  shrinkable: { flexShrink: 1 },
});
