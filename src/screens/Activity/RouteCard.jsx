import { decode } from '@mapbox/polyline';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../platform/services';
import { radii, useTheme } from '../../theme';

/** @param {{ route: string }} props `route` is an encoded polyline. */
export function RouteCard({ route }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { RouteMap } = useServices();
  const coordinates = useMemo(
    () => decode(route).map(([latitude, longitude]) => ({ latitude, longitude })),
    [route],
  );
  return (
    <View role="img" aria-label={t('rides.map')} style={styles.frame}>
      <RouteMap coordinates={coordinates} color={colors.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 220, overflow: 'hidden', borderRadius: radii.card },
});
