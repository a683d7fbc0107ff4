import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStylesHook } from '../../hooks/useTheme';
import { translate } from '../../i18n';
import { RADII, SIZES, SPACING } from '../../utils/theme';
import { LIMITED_FONT_SCALE } from '../../utils/typography';
import { AppText } from './AppText';
import { Icon } from './Icon';

/**
 * A stored photo, or a placeholder when its file is missing. Without `label` it is decorative.
 * `onSettled` is called once either is visible.
 */
export function Photo({ uri, label, isCompact, style, children, onSettled, ...imageProps }) {
  const styles = useStyles();
  const [failedUri, setFailedUri] = useState(null);
  return (
    <View style={[styles.frame, style]}>
      {failedUri === uri ? (
        <View
          style={[styles.placeholder, children && styles.aboveBadge]}
          testID="photo-placeholder"
          onLayout={onSettled}
        >
          <Icon name="image-outline" size={isCompact ? 20 : 32} color="textMuted" />
          {!isCompact && (
            <AppText variant="caption" isCentered>
              {translate('photo.missing')}
            </AppText>
          )}
        </View>
      ) : (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          // A disk cache would keep a copy of a photo after its scan is deleted.
          cachePolicy="memory"
          accessible={Boolean(label)}
          accessibilityLabel={label ?? ''}
          onDisplay={onSettled}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
          {...imageProps}
        />
      )}
      {children}
    </View>
  );
}

/** A small square photo. A null `uri` stands for a locked scan. */
export function Thumbnail({ uri, size = SIZES.thumbnail }) {
  const styles = useStyles();
  const sizeStyle = { width: size, height: size, borderRadius: RADII.thumbnail };
  if (uri) return <Photo uri={uri} isCompact style={sizeStyle} />;
  return (
    <View style={[styles.frame, sizeStyle]}>
      <View style={styles.placeholder}>
        <Icon name="lock-closed" size={18} color="textMuted" />
      </View>
    </View>
  );
}

/** A caption in a bottom corner of a Photo. */
export function PhotoBadge({ label, side = 'left', ...textProps }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, { [side]: SPACING.md }]}>
      <AppText
        variant="captionStrong"
        color="onPhoto"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        testID="photo-badge"
        {...textProps}
      >
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { overflow: 'hidden', borderRadius: RADII.photo, backgroundColor: colors.surfaceMuted },
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  aboveBadge: { paddingBottom: SIZES.touchTarget },
  badge: {
    position: 'absolute',
    bottom: SPACING.md,
    maxWidth: '88%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.card,
    backgroundColor: colors.photoScrim,
    pointerEvents: 'none',
  },
}));
