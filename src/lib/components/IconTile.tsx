import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {RADII, TILE_SIZE, TONES, type Tone, useAppTheme} from '../theme';
import {AppIcon, type IconName} from './AppIcon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
}

export function IconTile({icon, tone = 'info'}: IconTileProps): ReactElement {
  const {colors} = useAppTheme();
  const {background, foreground} = TONES[tone];
  return (
    <View style={[styles.tile, {backgroundColor: colors[background]}]}>
      <AppIcon name={icon} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: RADII.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
