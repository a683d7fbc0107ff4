import { useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useSheet } from '../../contexts/SheetContext';
import { compareScans } from '../../domain/comparison';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { translate } from '../../i18n';
import { formatRelativeDateTime, formatShortDate } from '../../utils/dateFormat';
import { SIZES } from '../../utils/theme';
import { Button } from '../common/Button';
import { ListCard } from '../common/Card';
import { Column } from '../common/Flex';
import { ListRow } from '../common/ListRow';
import { Thumbnail } from '../common/Photo';
import { SegmentedControl } from '../common/SegmentedControl';
import { Header } from '../layout/Header';
import { ScrollScreen } from '../layout/Screen';
import { PickerSheet } from '../sheets/PickerSheet';
import { ChangeCard } from './ChangeCard';
import { CompareSlider } from './CompareSlider';
import { ComparisonImage } from './ComparisonImage';
import { SideBySide } from './SideBySide';

const MODES = ['sideBySide', 'slider'];

/** Compares two of `points`, which holds at least two results, oldest first. */
export function ComparisonView({ points }) {
  const { exporter } = useServices();
  const sheet = useSheet();
  const now = useNow();
  const [mode, setMode] = useState('slider');
  const [selectedIds, setSelectedIds] = useState([]);
  const [isSharing, setIsSharing] = useState(false);

  const selectedPoints = points.filter(({ id }) => selectedIds.includes(id));
  const [first, second] = selectedPoints.length === 2 ? selectedPoints : [points[0], points.at(-1)];
  const comparison = compareScans(first, second);
  const addDateLabel = (point) => ({ ...point, dateLabel: formatShortDate(point.takenAt, now) });
  const Photos = mode === 'slider' ? CompareSlider : SideBySide;

  const [shareImage] = useAction((viewRef) =>
    exporter.shareView(viewRef, 'dapple-comparison').finally(() => setIsSharing(false)),
  );

  function renderSelectionRow(title, point, otherPoint) {
    const picker = (
      <PickerSheet
        title={title}
        items={points.filter(({ id }) => id !== otherPoint.id).reverse()}
        selectedId={point.id}
        getRowProps={({ photoUri, takenAt, severity }) => ({
          leading: <Thumbnail uri={photoUri} size={SIZES.touchTarget} />,
          title: formatRelativeDateTime(takenAt, now),
          subtitle: translate(`severities.${severity}`),
        })}
        onSelect={({ id }) => setSelectedIds([id, otherPoint.id])}
      />
    );
    return (
      <ListRow
        leading={<Thumbnail uri={point.photoUri} size={SIZES.iconTile} />}
        title={title}
        subtitle={formatRelativeDateTime(point.takenAt, now)}
        onPress={() => sheet.open(picker)}
      />
    );
  }

  return (
    <Column isFlexible>
      {isSharing && <ComparisonImage comparison={comparison} onReady={shareImage} />}
      <ScrollScreen
        header={<Header title={translate('compare.title')} />}
        footer={
          <Button
            label={translate('compare.share')}
            icon="share-outline"
            isLoading={isSharing}
            onPress={() => setIsSharing(true)}
          />
        }
      >
        <SegmentedControl
          label={translate('compare.view')}
          options={MODES.map((value) => ({ value, label: translate(`compare.modes.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
        <Photos before={addDateLabel(comparison.before)} after={addDateLabel(comparison.after)} />
        <ChangeCard comparison={comparison} />
        <ListCard>
          {renderSelectionRow(translate('compare.before'), comparison.before, comparison.after)}
          {renderSelectionRow(translate('compare.after'), comparison.after, comparison.before)}
        </ListCard>
      </ScrollScreen>
    </Column>
  );
}
