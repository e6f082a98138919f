import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';

import type {StackRoutes} from './types';

/** Works on drawer screens too, whose actions bubble up to the stack. */
export function useStackNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation();
}
