import { StyleSheet, View } from 'react-native';
import { useToneColors } from '../../hooks/useTheme';
import { RADII, SIZES, TONES } from '../../utils/theme';
import { Icon } from './Icon';

export function IconTile({ name, tone = 'primary' }) {
  const { tint } = useToneColors(tone);
  return (
    <View style={[styles.tile, { backgroundColor: tint }]}>
      <Icon name={name} size={18} color={TONES[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZES.iconTile,
    height: SIZES.iconTile,
    borderRadius: RADII.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
