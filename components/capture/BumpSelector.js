import { useSheet } from '../../contexts/SheetContext';
import { useNow } from '../../hooks/useNow';
import { useBump, useBumps } from '../../hooks/useScans';
import { translate } from '../../i18n';
import { formatDateOrTime } from '../../utils/dateFormat';
import { getBumpName, joinCaption } from '../../utils/labels';
import { BumpPickerSheet } from '../bump/BumpPickerSheet';
import { ChipGroup, ChoiceChip } from '../common/Chip';
import { LabeledGroup } from '../common/Titles';

const MAX_CHIP_COUNT = 4;

/** Chooses between a new bump (null) and the existing ones. */
export function BumpSelector({ bumpId, onChange }) {
  const sheet = useSheet();
  const now = useNow();
  const { data: bumps = [] } = useBumps();
  const { data: selectedBump } = useBump(bumpId);

  const chipBumps = bumps.slice(0, MAX_CHIP_COUNT);
  if (selectedBump && !chipBumps.some(({ id }) => id === bumpId)) chipBumps.push(selectedBump);

  // The date tells unnamed bumps of the same body area apart.
  const getChipLabel = (bump) =>
    joinCaption(getBumpName(bump), !bump.label && formatDateOrTime(bump.firstScanAt, now));
  const options = [
    { value: null, label: translate('bump.new') },
    ...chipBumps.map((bump) => ({ value: bump.id, label: getChipLabel(bump) })),
  ];
  const label = translate('capture.whichBump');
  const pickerSheet = (
    <BumpPickerSheet title={label} selectedId={bumpId} onSelect={({ id }) => onChange(id)} />
  );

  return (
    <LabeledGroup label={label}>
      <ChipGroup label={label} options={options} value={bumpId} onChange={onChange}>
        {bumps.length > MAX_CHIP_COUNT && (
          <ChoiceChip
            label={translate('capture.moreBumps')}
            onPress={() => sheet.open(pickerSheet)}
          />
        )}
      </ChipGroup>
    </LabeledGroup>
  );
}
