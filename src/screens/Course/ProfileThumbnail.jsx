import { useId } from 'react';
import Svg, { ClipPath, Defs, G, Path } from 'react-native-svg';
import { useTheme } from '../../theme';
import { layOutProfile } from './layOutProfile';

const VIEW_WIDTH = 300;

/**
 * A profile without labels, as wide as its parent. It is SVG because a Skia canvas per row is costly.
 *
 * @param {import('@peakward/training/src/course/types').Profile & { height: number }} props
 */
export function ProfileThumbnail({ distanceM, altitudesM, height }) {
  const { colors } = useTheme();
  const clipId = useId();
  const { areaPath, linePath, bands } = layOutProfile(
    { distanceM, altitudesM },
    {
      section: { startM: 0, lengthM: distanceM },
      sliceCount: altitudesM.length - 1,
      width: VIEW_WIDTH,
      height,
      padding: { top: 2, bottom: 8 },
    },
  );
  return (
    <Svg
      aria-hidden
      width="100%"
      height={height}
      viewBox={`0 0 ${VIEW_WIDTH} ${height}`}
      preserveAspectRatio="none"
    >
      <Defs>
        <ClipPath id={clipId}>
          <Path d={areaPath} />
        </ClipPath>
      </Defs>
      <Path d={areaPath} fill={colors.track} />
      <G clipPath={`url(#${clipId})`}>
        {bands.map(({ zoneIndex, path }) => (
          <Path key={zoneIndex} d={path} fill={colors.zones[zoneIndex]} />
        ))}
      </G>
      <Path d={linePath} fill="none" stroke={colors.text} strokeWidth={1.5} />
    </Svg>
  );
}
