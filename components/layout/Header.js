import { View } from 'react-native';
import { useGoBack } from '../../hooks/useGoBack';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { createStylesHook } from '../../hooks/useTheme';
import { translate } from '../../i18n';
import { SIZES, SPACING } from '../../utils/theme';
import { LIMITED_FONT_SCALE } from '../../utils/typography';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/Button';
import { getFloatingBarStyle } from './floatingBarStyle';

/** The floating header. With `onClose` it shows a close button in place of the back button. */
export function Header({ title, onClose, onOpenMenu }) {
  const styles = useStyles();
  const { headerTop } = useScreenInsets();
  const goBack = useGoBack();
  return (
    <View style={[styles.bar, { top: headerTop }]} testID="header">
      {onClose ? (
        <IconButton label={translate('common.close')} icon="close" onPress={onClose} />
      ) : (
        <IconButton label={translate('common.back')} icon="chevron-back" onPress={goBack} />
      )}
      <AppText
        variant="bodyStrong"
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        isCentered
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.trailing}>
        {onOpenMenu && (
          <IconButton
            label={translate('common.moreActions')}
            icon="ellipsis-horizontal"
            onPress={onOpenMenu}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { ...getFloatingBarStyle(colors), height: SIZES.header, paddingHorizontal: SPACING.xs },
  title: { flex: 1 },
  trailing: { width: SIZES.touchTarget },
}));
