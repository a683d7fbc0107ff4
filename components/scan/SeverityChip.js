import { StyleSheet, View } from 'react-native';
import { getSeverityLevel } from '../../domain/severity';
import { useToneColors } from '../../hooks/useTheme';
import { translate } from '../../i18n';
import { StatusChip } from '../common/Chip';

const BAR_HEIGHTS = [6, 9, 12];

/** Severity as a word and a three-bar glyph, so that it never depends on colour alone. */
export function SeverityChip({ severity }) {
  const { foreground } = useToneColors(severity);
  const level = getSeverityLevel(severity);
  const glyph = (
    <View style={styles.glyph}>
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={height}
          style={[
            styles.bar,
            { height, backgroundColor: foreground },
            index >= level && styles.inactive,
          ]}
        />
      ))}
    </View>
  );
  return <StatusChip tone={severity} leading={glyph} label={translate(`severities.${severity}`)} />;
}

const styles = StyleSheet.create({
  glyph: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 3, borderRadius: 1 },
  inactive: { opacity: 0.28 },
});
