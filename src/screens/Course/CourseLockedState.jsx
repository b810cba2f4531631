import Mountain from 'lucide-react-native/icons/mountain';
import { useTranslation } from 'react-i18next';
import { LockedState } from '../Paywall/LockedState';
import { ProfileThumbnail } from './ProfileThumbnail';

const ILLUSTRATION_DISTANCE_M = 60_000;
const ILLUSTRATION_HILLS = [
  { topIndex: 14, halfWidth: 5, heightM: 240 },
  { topIndex: 36, halfWidth: 7, heightM: 760 },
  { topIndex: 52, halfWidth: 3, heightM: 340 },
];
const ILLUSTRATION_ALTITUDES_M = Array.from({ length: 61 }, (_, index) =>
  ILLUSTRATION_HILLS.reduce(
    (sumM, { topIndex, halfWidth, heightM }) =>
      sumM + heightM * Math.exp(-(((index - topIndex) / halfWidth) ** 2)),
    0,
  ),
);

/** What course analysis gives, for a rider without a subscription. */
export function CourseLockedState() {
  const { t } = useTranslation();
  return (
    <LockedState
      feature="course"
      icon={Mountain}
      title={t('course.locked.title')}
      body={t('course.locked.body')}
    >
      <ProfileThumbnail
        distanceM={ILLUSTRATION_DISTANCE_M}
        altitudesM={ILLUSTRATION_ALTITUDES_M}
        height={130}
      />
    </LockedState>
  );
}
