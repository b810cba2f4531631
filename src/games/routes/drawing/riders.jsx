import { Circle, Ellipse } from 'react-native-svg';
import { Placed, Shape, Stroke } from './shapes';

const DARK = '#1b1d30';
const SKIN = '#d9976c';
const SHADED_SKIN = '#a8684a';
const WHITE = '#fffaf0';

/**
 * A rider who faces right, 40 units tall, with the wheels on the origin.
 *
 * @param {import('./shapes').Placement & { jersey: string }} props
 */
export function SideRider({ jersey, ...placement }) {
  return (
    <Placed {...placement}>
      <Ellipse rx={22} ry={1.6} fill={DARK} opacity={0.3} />
      <Stroke d="M-6-25 1-21-4-13" color={SHADED_SKIN} width={2.6} />
      <Circle cx={-12} cy={-8} r={7.5} fill="none" stroke={DARK} strokeWidth={1.6} />
      <Circle cx={12} cy={-8} r={7.5} fill="none" stroke={DARK} strokeWidth={1.6} />
      <Stroke d="M-12-8-5-19H8L-2-7ZM-2-7-6-22M12-8 7.5-21" color={WHITE} width={1.2} />
      <Stroke d="M7.5-21H12q3 2-1 4M-1.5-4.5h4" color={DARK} width={1.4} />
      <Stroke d="M1-17-1-6M5-30 7-24 12-22" color={SKIN} width={2.4} />
      <Stroke d="M-6-25 0-18.5" color={DARK} width={4.4} />
      <Shape d="M-9-26q3-8 13-8q4 1 3.5 6l-2.5 1-1-1.5-8 4.5Z" fill={jersey} />
      <Circle cx={9.5} cy={-33.5} r={2.6} fill={SKIN} />
      <Shape d="M5-35q2-4 6-3q2 1 2.5 3.5Z" fill={WHITE} />
    </Placed>
  );
}

/**
 * A rider seen from behind, 44 units tall, with the rear wheel on the origin.
 *
 * @param {import('./shapes').Placement & { jersey: string }} props
 */
export function RearRider({ jersey, ...placement }) {
  return (
    <Placed {...placement}>
      <Ellipse cx={3} rx={9} ry={1.5} fill={DARK} opacity={0.3} />
      <Stroke d="M-5-34-7.5-28-6-24M5-34 7.5-28 6-24" color={SKIN} width={2.1} />
      <Stroke d="M-6.5-21v-2h13v2M0-22V-1" color={DARK} width={1.7} />
      <Stroke d="M-3.4-18-3-8M4-20 3.2-13" color={SKIN} width={2.7} />
      <Stroke d="M-3-8v2M3.2-13v2" color={WHITE} width={2.4} />
      <Stroke d="M-3.4-18-2.4-25H2.4L3.8-20.5" color={DARK} width={4} />
      <Circle cy={-38} r={2.3} fill={SHADED_SKIN} />
      <Shape
        d="M-4.6-25.5-4.8-31-7.3-31.5-6-35.5q6-3.5 12 0l1.3 4-2.5.5-.2 5.5q-4.6-1.5-9.2 0Z"
        fill={jersey}
      />
      <Stroke d="M-4-30h8" color={WHITE} width={1.2} />
      <Shape d="M-3.2-39q0-4.5 3.2-4.5t3.2 4.5q-3.2 1.2-6.4 0Z" fill={WHITE} />
    </Placed>
  );
}
