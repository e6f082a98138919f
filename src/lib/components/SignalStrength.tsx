import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {formatSignedNumber} from '../format/units';
import {TILE_SIZE, createStylesHook} from '../theme';
import {AppText, ReadoutText} from './AppText';

const BARS = [
  {height: 6, minRssi: -Infinity},
  {height: 10, minRssi: -85},
  {height: 14, minRssi: -72},
  {height: 18, minRssi: -60},
];

/** The largest text scale that fits the fixed size. */
const MAX_FONT_SIZE_MULTIPLIER = 1.1;

interface SignalStrengthProps {
  /** Null if the light is out of range. */
  rssi: number | null;
  isNearest?: boolean;
}

/** Has a fixed size, so that a change of signal never moves a row. */
export function SignalStrength({
  rssi,
  isNearest,
}: SignalStrengthProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {isNearest && (
        <AppText
          variant="labelMedium"
          color="primary"
          maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
          style={styles.text}>
          {t('scan.nearest')}
        </AppText>
      )}
      {rssi !== null && (
        <View style={styles.bars}>
          {BARS.map(({height, minRssi}) => (
            <View
              key={height}
              style={[
                styles.bar,
                rssi >= minRssi && styles.activeBar,
                {height},
              ]}
            />
          ))}
        </View>
      )}
      <ReadoutText
        variant="bodySmall"
        color="onSurfaceVariant"
        maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
        style={styles.text}>
        {rssi === null
          ? t('scan.outOfRange')
          : t('units.dbm', {value: formatSignedNumber(rssi)})}
      </ReadoutText>
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  container: {
    width: 62,
    height: TILE_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 2,
  },
  text: {flexShrink: 0, textAlign: 'right'},
  bars: {flexDirection: 'row', alignItems: 'flex-end', gap: 2},
  bar: {width: 5, borderRadius: 2, backgroundColor: colors.outlineVariant},
  activeBar: {backgroundColor: colors.primary},
}));
