import { SEVERITIES } from '../../domain/severity';
import { useRecordCounts } from '../../hooks/useScans';
import { translate } from '../../i18n';
import { joinCaption } from '../../utils/labels';
import { ChipGroup } from '../common/Chip';
import { Column } from '../common/Flex';
import { PageTitle } from '../common/Titles';

export function HistoryHeader({ severity, onChangeSeverity }) {
  const { data: counts } = useRecordCounts();
  const eyebrow = counts?.scanCount
    ? joinCaption(
        translate('counts.bumps', { count: counts.bumpCount }),
        translate('counts.scans', { count: counts.scanCount }),
      )
    : translate('history.eyebrow');
  const options = [
    { value: null, label: translate('history.all') },
    ...SEVERITIES.map((value) => ({ value, label: translate(`severities.${value}`) })),
  ];
  return (
    <Column gap="md">
      <PageTitle eyebrow={eyebrow} title={translate('tabs.history')} />
      {counts?.scanCount !== 0 && (
        <ChipGroup
          label={translate('history.filter')}
          options={options}
          value={severity}
          onChange={onChangeSeverity}
        />
      )}
    </Column>
  );
}
