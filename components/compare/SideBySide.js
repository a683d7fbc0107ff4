import { StyleSheet } from 'react-native';
import { translate } from '../../i18n';
import { RADII } from '../../utils/theme';
import { Row } from '../common/Flex';
import { Photo, PhotoBadge } from '../common/Photo';

/** `onPhotoSettled(scanId)` is called when a photo, or its placeholder, is visible. */
export function SideBySide({ before, after, onPhotoSettled }) {
  const renderPhoto = ({ id, photoUri, dateLabel }, label) => (
    <Photo uri={photoUri} label={label} onSettled={() => onPhotoSettled?.(id)} style={styles.photo}>
      <PhotoBadge label={dateLabel} />
    </Photo>
  );
  return (
    <Row gap="sm">
      {renderPhoto(before, translate('compare.beforePhoto'))}
      {renderPhoto(after, translate('compare.afterPhoto'))}
    </Row>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, aspectRatio: 3 / 4, borderRadius: RADII.card },
});
