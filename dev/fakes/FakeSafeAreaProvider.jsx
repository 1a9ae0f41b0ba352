import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

const FRAME = { x: 0, y: 0, width: 390, height: 844 };
const INSETS = { top: 50, right: 0, bottom: 34, left: 0 };

/** Provides the insets of a phone with a notch and a home indicator. */
export const FakeSafeAreaProvider = ({ children }) => (
  <SafeAreaFrameContext value={FRAME}>
    <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
  </SafeAreaFrameContext>
);
