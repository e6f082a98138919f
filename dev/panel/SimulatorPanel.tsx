import {type ReactElement, useEffect, useReducer} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {PaperProvider, Switch} from 'react-native-paper';

import {ActionButton} from '@lib/components/ActionButton';
import {AppText} from '@lib/components/AppText';
import {Row} from '@lib/components/Row';
import {SectionHeader} from '@lib/components/SectionHeader';
import {SurfaceCard} from '@lib/components/SurfaceCard';
import {DARK_THEME, SPACING} from '@lib/theme';

import {FAULT_SWITCHES} from '../faultSwitches';
import type {Simulation} from '../simulation';
import {walkToNextLights} from '../siteWalk';

interface SimulatorPanelProps {
  simulation: Simulation;
  onClose?: () => void;
}

export function SimulatorPanel({
  simulation,
  onClose,
}: SimulatorPanelProps): ReactElement {
  // The simulation is mutable, so the panel renders again after each change.
  const [, forceRender] = useReducer((count: number) => count + 1, 0);
  // The app changes it too, as when a one-time fault is used up.
  useEffect(() => {
    const timer = setInterval(forceRender, 1000);
    return () => clearInterval(timer);
  }, []);

  return (
    <PaperProvider theme={DARK_THEME}>
      <ScrollView contentContainerStyle={styles.content}>
        <Row isSpread>
          <AppText variant="headlineSmall">Simulator</AppText>
          {onClose && (
            <ActionButton variant="text" label="Close" onPress={onClose} />
          )}
        </Row>
        <ActionButton
          variant="tonal"
          label="Drop the link"
          onPress={() =>
            simulation.radio.lights.forEach(light => light.dropLink())
          }
        />
        <ActionButton
          variant="tonal"
          label="Walk to the next lights"
          onPress={() => {
            walkToNextLights(simulation);
            forceRender();
          }}
        />
        {Object.entries(FAULT_SWITCHES).map(([title, switches]) => (
          <View key={title} style={styles.section}>
            <SectionHeader title={title} />
            <SurfaceCard contentStyle={styles.section}>
              {Object.values(switches).map(({label, isOn, setOn}) => (
                <Row key={label} isSpread>
                  <AppText>{label}</AppText>
                  <Switch
                    accessibilityLabel={label}
                    value={isOn(simulation)}
                    onValueChange={value => {
                      setOn(simulation, value);
                      forceRender();
                    }}
                  />
                </Row>
              ))}
            </SurfaceCard>
          </View>
        ))}
      </ScrollView>
    </PaperProvider>
  );
}

const styles = StyleSheet.create({
  content: {padding: SPACING.lg, gap: SPACING.md},
  section: {gap: SPACING.sm},
});
