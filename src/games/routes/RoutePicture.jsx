import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { CANVAS } from './drawing/geometry';

/**
 * Fills its parent with a route's picture, cropped from the centre. It is memoized because the ride
 * screen renders every second and a drawing computes its paths while it renders.
 *
 * @param {{ picture: import('./types').Picture }} props
 */
export const RoutePicture = memo(function RoutePicture({ picture }) {
  const Drawing = picture.drawing;
  return (
    <View accessible role="img" aria-label={picture.description} style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Drawing />
      </Svg>
    </View>
  );
});
