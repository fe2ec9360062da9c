// On a phone this sets `window.location` to the bundler's address.
import '@expo/metro-runtime';

import { getPorts } from '../shared/addresses';

export const devPorts = getPorts(Number(window.location.port));
