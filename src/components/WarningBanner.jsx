import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { describeWarning } from '../coach';
import { Banner } from './Banner';

/**
 * A plan warning with what the rider can do about it.
 *
 * @param {{ warning: import('@peakward/training').Reason, rider: object, children?: import('react').ReactNode }} props
 */
export function WarningBanner({ warning, rider, children }) {
  const { title, body, advice } = describeWarning(warning, rider);
  return (
    <Banner
      tone="caution"
      icon={TriangleAlert}
      title={title}
      body={[body, advice].filter(Boolean).join(' ')}
    >
      {children}
    </Banner>
  );
}
