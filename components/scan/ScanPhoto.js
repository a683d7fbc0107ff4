import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { translate } from '../../i18n';
import { formatShortDate } from '../../utils/dateFormat';
import { getBumpName, joinCaption, joinSpoken } from '../../utils/labels';
import { Photo, PhotoBadge } from '../common/Photo';
import { Touchable } from '../common/Touchable';

/** A scan's photo with its bump and date. It opens full screen. */
export function ScanPhoto({ scan }) {
  const caption = joinCaption(getBumpName(scan.bump), formatShortDate(scan.takenAt, useNow()));
  return (
    <Touchable
      aria-label={joinSpoken(translate('photo.open'), caption)}
      onPress={() => router.navigate(`/photo/${scan.id}`)}
    >
      <Photo uri={scan.photoUri} style={[styles.photo, scan.careWarning && styles.belowBanner]}>
        <PhotoBadge label={caption} numberOfLines={1} ellipsizeMode="middle" />
      </Photo>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 16 / 10 },
  // Shorter, so that the result stays on the first screen.
  belowBanner: { aspectRatio: 12 / 5 },
});
