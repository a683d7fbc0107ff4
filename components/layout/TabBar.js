import { Platform, View } from 'react-native';
import { useEntitlement } from '../../contexts/EntitlementContext';
import { usePaywall } from '../../hooks/usePaywall';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { createStylesHook } from '../../hooks/useTheme';
import { translate } from '../../i18n';
import { playSelectionHaptic } from '../../utils/haptics';
import { SIZES, SPACING } from '../../utils/theme';
import { LIMITED_FONT_SCALE } from '../../utils/typography';
import { AppText } from '../common/AppText';
import { DoubleTapGuard } from '../common/DoubleTapGuard';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { getFloatingBarStyle } from './floatingBarStyle';

// VoiceOver has no trait for a tab, and would not present it as a control.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TABS = [
  { routeName: 'index', labelKey: 'tabs.home', icon: 'home' },
  { routeName: 'history', labelKey: 'tabs.history', icon: 'time' },
  { routeName: 'chat', labelKey: 'tabs.chat', icon: 'chatbubble-ellipses', isPaid: true },
  { routeName: 'settings', labelKey: 'tabs.settings', icon: 'settings' },
];

export function TabBar({ state, navigation }) {
  const styles = useStyles();
  const { bottomInset } = useScreenInsets();
  const { isSubscriber } = useEntitlement();
  const openPaywall = usePaywall();

  function selectTab({ routeName, isPaid }) {
    playSelectionHaptic();
    const navigate = () => navigation.navigate(routeName);
    if (isPaid && !isSubscriber) openPaywall(navigate);
    else navigate();
  }

  return (
    <>
      <View style={[styles.bottomMask, { height: bottomInset + SIZES.tabBar / 2 }]} />
      <View role="tablist" style={[styles.bar, { bottom: bottomInset }]}>
        {TABS.map((tab) => {
          const isSelected = state.routes[state.index].name === tab.routeName;
          const color = isSelected ? 'primary' : 'textMuted';
          return (
            <Touchable
              key={tab.routeName}
              role={TAB_ROLE}
              aria-label={translate(tab.labelKey)}
              aria-selected={isSelected}
              onPress={() => selectTab(tab)}
              style={styles.tab}
            >
              <Icon name={isSelected ? tab.icon : `${tab.icon}-outline`} size={22} color={color} />
              <AppText variant="tab" color={color} maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
                {translate(tab.labelKey)}
              </AppText>
            </Touchable>
          );
        })}
        <DoubleTapGuard />
      </View>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { ...getFloatingBarStyle(colors), height: SIZES.tabBar, paddingHorizontal: SPACING.xs },
  // Scrolled content disappears behind the middle of the bar.
  bottomMask: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.background,
  },
  tab: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
  },
}));
