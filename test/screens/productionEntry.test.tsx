import AsyncStorage from '@react-native-async-storage/async-storage';
import {render} from '@testing-library/react-native';
import {registerRootComponent} from 'expo';

import {createSimulation} from '../../dev/scenarios';
import {installBlePlxStub} from '../helpers/blePlxStub';
import {
  connectToLight,
  findText,
  pressButton,
  pressControl,
} from '../helpers/renderApp';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
}));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);

// jest-expo has no native module for this package.
jest.mock('expo-intent-launcher', () => ({}));

describe('production entry', () => {
  it('configures a light through the real adapters', async () => {
    const {radio} = createSimulation();
    installBlePlxStub(radio);
    jest.requireActual('../../index');
    const [Root] = registerRootComponent.mock.calls[0];
    render(<Root />);

    await connectToLight();
    await pressButton('Profile · Preset 1');
    await pressControl('radio', 'Preset 7');
    await pressButton('Apply');
    await findText('Settings applied and verified');

    expect(radio.lights[0].state.settings.profile.presetId).toBe(7);
    expect(
      await AsyncStorage.getItem('duskline/savedLights/M3-24100417'),
    ).toContain('"presetId":7');
  });
});
