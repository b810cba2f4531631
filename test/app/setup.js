require('@shopify/react-native-skia/jestSetup.js');
require('@shopify/flash-list/jestSetup');

// React captures a stack for each element. Jest raises V8's limit of 10 frames to 100.
Error.stackTraceLimit = 10;

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));

// The real sheet's animations fail without native modules, and its own mock leaves out the footer.
jest.mock('@gorhom/bottom-sheet', () => ({
  ...require('@gorhom/bottom-sheet/mock'),
  __esModule: true,
  BottomSheetFooter: ({ children }) => children,
  default: ({ children, footerComponent: Footer }) => (
    <>
      {children}
      {Footer ? <Footer /> : null}
    </>
  ),
}));
