import { decode } from '@mapbox/polyline';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../platform/services';
import { radii, useTheme } from '../../theme';
import { formatPosition } from './courseText';
import { findCoordinateAt, findNearestShare } from './routePosition';

/** A course with more climbs pins only the decisive ones. */
const MAX_PINNED_CLIMB_COUNT = 6;

/**
 * The route with its start, its summits and the profile's cursor. A tap moves the cursor.
 *
 * @param {object} props
 * @param {import('../../api').Schemas['Course']} props.course
 * @param {import('@peakward/training/src/course/types').AnalyzedClimb[]} props.climbs
 * @param {'metric' | 'imperial'} props.units
 * @param {number | null} props.cursorM
 * @param {(cursorM: number) => void} props.onScrub
 * @param {boolean} [props.isFullSize] Fills its parent, and pans.
 */
export function CourseMap({ course, climbs, units, cursorM, onScrub, isFullSize = false }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { RouteMap } = useServices();
  const coordinates = useMemo(
    () => decode(course.route).map(([latitude, longitude]) => ({ latitude, longitude })),
    [course.route],
  );
  const createMarker = (id, atM, color, label) => ({
    id,
    coordinate: findCoordinateAt(coordinates, atM / course.distanceM),
    color,
    label,
  });

  const summitMarkers = climbs
    .filter(({ decisiveReason }) => decisiveReason || climbs.length <= MAX_PINNED_CLIMB_COUNT)
    .map(({ number, startM, lengthM }) =>
      createMarker(
        `climb-${number}`,
        startM + lengthM,
        colors.caution,
        t('course.climb.name', { number }),
      ),
    );
  const markers = [createMarker('start', 0, colors.good, t('course.map.start')), ...summitMarkers];
  if (cursorM !== null) {
    markers.push(createMarker('cursor', cursorM, colors.button, formatPosition(cursorM, units)));
  }

  return (
    <View
      role="img"
      aria-label={t('course.map.label')}
      style={[styles.frame, isFullSize ? styles.fullSize : styles.inline]}
    >
      <RouteMap
        coordinates={coordinates}
        color={colors.accent}
        markers={markers}
        isInteractive={isFullSize}
        onPress={(target) => onScrub(findNearestShare(coordinates, target) * course.distanceM)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.card },
  inline: { height: 220 },
  fullSize: { flex: 1 },
});
