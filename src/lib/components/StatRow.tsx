import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../theme';
import {AppText, ReadoutText} from './AppText';
import {SurfaceCard} from './SurfaceCard';

interface StatRowProps {
  stats: {label: string; value: string}[];
}

export function StatRow({stats}: StatRowProps): ReactElement {
  return (
    <SurfaceCard contentStyle={styles.row}>
      {stats.map(({label, value}) => (
        <View key={label} accessible style={styles.stat}>
          <AppText color="onSurfaceVariant">{label}</AppText>
          <ReadoutText variant="titleLarge">{value}</ReadoutText>
        </View>
      ))}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  stat: {flexGrow: 1, minWidth: '28%', maxWidth: '100%'},
});
