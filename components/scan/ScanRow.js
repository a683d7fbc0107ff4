import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSheet } from '../../contexts/SheetContext';
import { useScanPhase } from '../../hooks/useScans';
import { translate } from '../../i18n';
import { joinSpoken } from '../../utils/labels';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/Button';
import { StatusChip } from '../common/Chip';
import { Column, Row } from '../common/Flex';
import { Thumbnail } from '../common/Photo';
import { Touchable } from '../common/Touchable';
import { CareWarningSheet } from './CareBanner';
import { SeverityChip } from './SeverityChip';
import { PHASE_APPEARANCE } from './phaseAppearance';

/** Below this window width, in text-scaled points, every row shows its status under the text. */
const MIN_INLINE_STATUS_WIDTH = 350;

/** A scan in a list. A locked one opens the Paywall, and its warning stays readable. */
export function ScanRow(props) {
  const { isLocked, analysis } = props.scan;
  if (isLocked) {
    const label = translate('scan.unlock');
    const status = (
      <AppText variant="calloutStrong" color="primary">
        {label}
      </AppText>
    );
    return <RowLayout {...props} status={status} statusLabel={label} />;
  }
  if (!analysis) return <UnanalyzedScanRow {...props} />;
  const { severity } = analysis;
  return (
    <RowLayout
      {...props}
      status={<SeverityChip severity={severity} />}
      statusLabel={translate(`severities.${severity}`)}
    />
  );
}

/** Only these rows observe the connection and the allowance. */
function UnanalyzedScanRow(props) {
  const phase = useScanPhase(props.scan);
  const label = translate(`phases.${phase}.chip`);
  return (
    <RowLayout
      {...props}
      status={<StatusChip label={label} {...PHASE_APPEARANCE[phase]} />}
      statusLabel={label}
    />
  );
}

function RowLayout({
  scan,
  title,
  subtitle,
  status,
  statusLabel,
  openPaywall,
  ignoresPress,
  ...touchableProps
}) {
  const sheet = useSheet();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_INLINE_STATUS_WIDTH;
  const openScan = () => router.navigate(`/scan/${scan.id}`);

  function handlePress() {
    if (ignoresPress) return;
    if (scan.isLocked) openPaywall(openScan);
    else openScan();
  }

  return (
    <Row>
      <Touchable
        testID="scan-row"
        aria-label={joinSpoken(title, subtitle, statusLabel)}
        onPress={handlePress}
        style={[styles.row, scan.careWarning && styles.rowWithWarning]}
        {...touchableProps}
      >
        <Thumbnail uri={scan.photoUri} />
        <Row gap="xs" isWrapping style={styles.content}>
          <Column style={[styles.text, isNarrow && styles.fullWidthText]}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {title}
            </AppText>
            <AppText variant="caption">{subtitle}</AppText>
          </Column>
          {status}
        </Row>
      </Touchable>
      {scan.careWarning && (
        <IconButton
          label={translate('care.showWarning')}
          icon="alert-circle"
          color="severe"
          onPress={() => sheet.open(<CareWarningSheet careWarning={scan.careWarning} />)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  rowWithWarning: { paddingRight: 0 },
  content: { flex: 1 },
  // The status moves under the text when less than this width would remain for the text.
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  fullWidthText: { flexBasis: '100%' },
});
