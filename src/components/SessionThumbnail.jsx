import Bed from 'lucide-react-native/icons/bed';
import Flag from 'lucide-react-native/icons/flag';
import Svg, { Rect } from 'react-native-svg';
import { getProfileBars } from './charts/getProfileBars';
import { Icon } from './Icon';

export const THUMBNAIL_SIZE = { width: 64, height: 30 };

/**
 * A session's power or pace profile at list size. It is SVG because a Skia canvas per row is costly.
 *
 * @param {{ session: import('@peakward/training').Session }} props
 */
export function SessionThumbnail({ session }) {
  if (session.kind === 'race') return <Icon glyph={Flag} />;
  if (session.intervals.length === 0) return <Icon glyph={Bed} color="secondary" />;
  const { bars } = getProfileBars(session, { ...THUMBNAIL_SIZE, gap: 0.6 });
  return (
    <Svg aria-hidden {...THUMBNAIL_SIZE}>
      {bars.map(({ rectangle, color }, index) => (
        <Rect key={index} {...rectangle} rx={1.5} fill={color} />
      ))}
    </Svg>
  );
}
