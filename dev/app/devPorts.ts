import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { getPorts } from '../shared/addresses';

const appPort = Platform.OS === 'web' ? window.location.port : Constants.expoConfig?.hostUri?.split(':')[1];

export const devPorts = getPorts(Number(appPort));
