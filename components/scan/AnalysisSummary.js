import { useAnnouncement } from '../../hooks/useAnnouncement';
import { translate } from '../../i18n';
import { joinSpoken } from '../../utils/labels';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Flex';
import { Notice } from '../common/Notice';
import { PageTitle } from '../common/Titles';
import { SeverityChip } from './SeverityChip';

export function AnalysisSummary({ analysis }) {
  useAnnouncement(
    joinSpoken(
      translate('result.mostLikely'),
      analysis.bumpType,
      translate(`severities.${analysis.severity}`),
    ),
  );
  return (
    <Column gap="md">
      <Column gap="sm">
        <PageTitle eyebrow={translate('result.mostLikely')} title={analysis.bumpType} />
        <Row gap="md" isWrapping>
          <SeverityChip severity={analysis.severity} />
          <AppText variant="caption">{translate(`confidences.${analysis.confidence}`)}</AppText>
        </Row>
      </Column>
      <AppText selectable>{analysis.summary}</AppText>
      {analysis.confidence === 'low' && (
        <Notice
          icon="help-circle"
          title={translate('result.lowConfidence.title')}
          messages={[translate('result.lowConfidence.message')]}
        />
      )}
    </Column>
  );
}
