import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LAYOUT } from '../../theme/metrics';

/** Buttons side by side. They stack when large text leaves no room. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={LAYOUT.wrappingRow}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, maxWidth: '100%' } });
