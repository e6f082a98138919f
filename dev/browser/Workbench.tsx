import {useFonts} from 'expo-font';
import {type CSSProperties, type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {DARK_THEME, FONT_ASSETS, SPACING} from '@lib/theme';

import {SimulatorPanel} from '../panel/SimulatorPanel';
import type {Simulation} from '../simulation';

const PHONE_SIZE = {width: 390, height: 844};
const PANEL_WIDTH = 360;

export function hasRoomForWorkbench(): boolean {
  return window.innerWidth > PHONE_SIZE.width + PANEL_WIDTH + 2 * SPACING.xl;
}

/**
 * Shows the app beside the simulator panel. The app runs in an iframe, so that
 * its window has a phone's dimensions.
 */
export function Workbench(): ReactElement {
  const [simulation, setSimulation] = useState<Simulation>();
  useFonts(FONT_ASSETS);

  return (
    <View style={styles.page}>
      <iframe
        title="Duskline"
        src={window.location.href}
        style={FRAME_STYLE}
        onLoad={event =>
          setSimulation(event.currentTarget.contentWindow?.duskline?.simulation)
        }
      />
      <View style={styles.panel}>
        {simulation && <SimulatorPanel simulation={simulation} />}
      </View>
    </View>
  );
}

const FRAME_STYLE: CSSProperties = {
  ...PHONE_SIZE,
  maxHeight: '94vh',
  border: `6px solid ${DARK_THEME.colors.outlineVariant}`,
  borderRadius: 32,
};

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    backgroundColor: DARK_THEME.colors.background,
  },
  panel: {width: PANEL_WIDTH, height: PHONE_SIZE.height, maxHeight: '96%'},
});
