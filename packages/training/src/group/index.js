export {
  formatInviteCode,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  parseInviteCode,
} from './inviteCode.js';
export { calculateGapS, isTickCurrent, KMH_PER_MPS, projectPositionM } from './road.js';
export { advanceRider, RUBBER_BAND_RANGE_S } from './rubberBand.js';
