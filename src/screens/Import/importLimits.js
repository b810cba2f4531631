import { LIMITS } from '@peakward/training';
import { formatNumber } from '../../format';

const toMegabytes = ({ max }) => formatNumber(max / 1e6);

/** The limits as the import's texts quote them. */
export const IMPORT_LIMITS = {
  fileMb: toMegabytes(LIMITS.activityFileBytes),
  archiveMb: toMegabytes(LIMITS.archiveBytes),
  unpackedMb: toMegabytes(LIMITS.archiveUnpackedBytes),
  fileCount: formatNumber(LIMITS.archiveFileCount.max),
  hours: LIMITS.activityDurationS.max / 3600,
};
