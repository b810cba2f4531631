import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '../src/App';
import { services } from './fakes/services';

/** The status bar and the home indicator of a typical phone. */
const PORTRAIT_INSETS = { top: 44, bottom: 20, left: 0, right: 0 };
const LANDSCAPE_INSETS = { top: 0, bottom: 20, left: 44, right: 44 };
/** Shorter phones have no notch. */
const MIN_NOTCHED_LENGTH = 780;

function getInsets(width, height) {
  if (width < height) return PORTRAIT_INSETS;
  return width < MIN_NOTCHED_LENGTH ? { ...LANDSCAPE_INSETS, left: 0, right: 0 } : LANDSCAPE_INSETS;
}

/** The app with stand-ins for the device. */
export function PreviewApp() {
  const { width, height } = useWindowDimensions();
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={getInsets(width, height)}>
        <App services={services} />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
