import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {DISABLED_OPACITY, RADII, SPACING} from '../theme';
import {AppIcon} from './AppIcon';
import {AppText} from './AppText';
import {FieldHeading, ValueBox} from './FieldHeading';
import {SurfaceCard} from './SurfaceCard';

interface PickerCardProps {
  label: string;
  description: string;
  valueText: string;
  isDisabled?: boolean;
  onPress: () => void;
  /** The picker that `onPress` opens. */
  children: ReactNode;
}

export function PickerCard({
  label,
  description,
  valueText,
  isDisabled = false,
  onPress,
  children,
}: PickerCardProps): ReactElement {
  return (
    <SurfaceCard contentStyle={isDisabled && styles.disabled}>
      <FieldHeading label={label} description={description}>
        <TouchableRipple
          role="button"
          aria-label={`${label}, ${valueText}`}
          borderless
          disabled={isDisabled}
          onPress={onPress}
          style={styles.button}>
          <View>
            <ValueBox>
              <AppText variant="readoutMedium" style={styles.value}>
                {valueText}
              </AppText>
              <AppIcon name="menu-down" color="onSurface" />
            </ValueBox>
          </View>
        </TouchableRipple>
      </FieldHeading>
      {children}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  disabled: {opacity: DISABLED_OPACITY},
  button: {borderRadius: RADII.tile},
  value: {paddingLeft: SPACING.md},
});
