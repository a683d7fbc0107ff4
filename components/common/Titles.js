import { StyleSheet } from 'react-native';
import { SIZES } from '../../utils/theme';
import { AppText } from './AppText';
import { Column, Row } from './Flex';

/** A display title under an uppercase eyebrow. */
export function PageTitle({ eyebrow, title, trailing }) {
  return (
    <Row gap="md">
      <Column gap="xxs" isFlexible>
        <AppText variant="eyebrow">{eyebrow}</AppText>
        <AppText variant="display" role="heading">
          {title}
        </AppText>
      </Column>
      {trailing}
    </Row>
  );
}

export function SectionTitle({ title, trailing }) {
  return (
    <Row gap="md" style={styles.section}>
      <AppText variant="heading" role="heading" style={styles.sectionText}>
        {title}
      </AppText>
      {trailing}
    </Row>
  );
}

/** `children` under an uppercase label. */
export function LabeledGroup({ label, children, style }) {
  return (
    <Column gap="sm" style={style}>
      <AppText variant="eyebrow" role="heading">
        {label}
      </AppText>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { minHeight: SIZES.touchTarget },
  sectionText: { flex: 1 },
});
