import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme';

/** Holds what a list screen shows in place of its list. */
export const ScrollArea = ({ children }) => (
  <ScrollView
    tabIndex={0}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.content}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg, paddingTop: spacing.xxs },
});
