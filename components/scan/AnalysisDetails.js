import { translate } from '../../i18n';
import { capitalize } from '../../utils/labels';
import { AppText } from '../common/AppText';
import { TitledCard } from '../common/Card';
import { StatusChip } from '../common/Chip';
import { Column, Row } from '../common/Flex';

function Paragraph(props) {
  return <AppText variant="callout" color="textBody" selectable {...props} />;
}

export function CausesCard({ causes, triggers }) {
  return (
    <TitledCard icon="search-outline" title={translate('result.causes')}>
      <Column gap="sm">
        {causes.map((cause, index) => (
          <Paragraph key={index}>{cause}</Paragraph>
        ))}
        {causes.length === 0 && <Paragraph>{translate('result.noCauses')}</Paragraph>}
      </Column>
      {triggers.length > 0 && (
        <Row gap="sm" isWrapping>
          {triggers.map((trigger, index) => (
            <StatusChip key={index} tone="neutral" label={capitalize(trigger)} />
          ))}
        </Row>
      )}
    </TitledCard>
  );
}

function HealingCard({ healingTimeline }) {
  return (
    <TitledCard icon="hourglass-outline" title={translate('result.healing')}>
      <Paragraph>{healingTimeline}</Paragraph>
    </TitledCard>
  );
}

function ProfessionalCard({ professionalReason }) {
  return (
    <TitledCard icon="medkit-outline" title={translate('result.professional')}>
      {professionalReason ? <Paragraph>{professionalReason}</Paragraph> : null}
      <AppText variant="callout">{translate('result.generalWarningSigns')}</AppText>
    </TitledCard>
  );
}

function ProductsCard({ productSuggestions }) {
  return (
    <TitledCard icon="flask-outline" title={translate('result.products')}>
      {productSuggestions.map(({ category, keyIngredient, reason, usageTip }, index) => (
        <Column key={index} gap="xs">
          <AppText variant="calloutStrong">{capitalize(category)}</AppText>
          <Row>
            <StatusChip tone="primary" label={capitalize(keyIngredient)} />
          </Row>
          <Paragraph>{reason}</Paragraph>
          <AppText variant="callout">{usageTip}</AppText>
        </Column>
      ))}
      {productSuggestions.length === 0 && <Paragraph>{translate('result.noProducts')}</Paragraph>}
    </TitledCard>
  );
}

/** The sections that subscribers see. */
export function AnalysisDetails({ analysis }) {
  return (
    <>
      <CausesCard causes={analysis.causes} triggers={analysis.triggers} />
      <HealingCard healingTimeline={analysis.healingTimeline} />
      <ProfessionalCard professionalReason={analysis.professionalReason} />
      <ProductsCard productSuggestions={analysis.productSuggestions} />
    </>
  );
}
