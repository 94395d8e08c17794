import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';

/** The `contentStyle` of a ScrollScreen that holds Columns. */
export const COLUMNS_PAGE_STYLE = { maxWidth: 1240 };

/** Puts each child in a column of its own on a wide screen, and stacks them otherwise. */
export default function Columns({ children }) {
  const isWide = useIsWideLayout();
  return (
    <View style={[styles.stack, isWide && styles.row]}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.stack, isWide && styles.column]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.page },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
