import {registerDevMenuItems} from 'expo-dev-client';
import {type ReactElement, useEffect, useState} from 'react';
import {Modal, StyleSheet} from 'react-native';
import {SafeAreaProvider, SafeAreaView} from 'react-native-safe-area-context';

import {DARK_THEME} from '@lib/theme';

import type {Simulation} from '../simulation';
import {SimulatorPanel} from './SimulatorPanel';

/** Adds the simulator panel to the development build's developer menu. */
export function PhonePanel({
  simulation,
}: {
  simulation: Simulation;
}): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = (): void => setIsOpen(false);

  useEffect(() => {
    void registerDevMenuItems([
      {
        name: 'Simulator',
        shouldCollapse: true,
        callback: () => setIsOpen(true),
      },
    ]);
  }, []);

  return (
    <Modal visible={isOpen} animationType="slide" onRequestClose={closePanel}>
      <SafeAreaProvider>
        <SafeAreaView style={styles.sheet}>
          <SimulatorPanel simulation={simulation} onClose={closePanel} />
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  sheet: {flex: 1, backgroundColor: DARK_THEME.colors.background},
});
