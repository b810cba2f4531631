import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '../src/App';
import { services } from './fakes/services';

/** The status bar and the home indicator of a typical phone. */
const INSETS = { top: 44, bottom: 20, left: 0, right: 0 };

/** The app with stand-ins for the device. */
export function PreviewApp() {
  const { width, height } = useWindowDimensions();
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={INSETS}>
        <App services={services} />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
