import { Placed, Shape } from './shapes';

/**
 * A gabled house, 34 units wide, that stands on the origin.
 *
 * @param {import('./shapes').Placement & { wall: string, roof: string }} props
 */
export function House({ wall, roof, ...placement }) {
  return (
    <Placed {...placement}>
      <Shape d="M-16 0v-12l7-6 7 6h18V0Z" fill={wall} />
      <Shape d="M-2 0v-12h18V0Z" fill="#2b2350" opacity={0.25} />
      <Shape d="M-18-11-9-19H11l7 8H-2l-7-6Z" fill={roof} />
      <Shape d="M-13-9h2v3h-2ZM-8-7h3v7h-3ZM2-8h2v3H2ZM10-8h2v3h-2Z" fill="#2b2340" opacity={0.7} />
    </Placed>
  );
}
