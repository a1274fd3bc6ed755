import { addNetworkStateListener } from 'expo-network';
import { Platform } from 'react-native';

import { expoNetwork } from './network';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

const OFFLINE = { isConnected: false, type: 'NONE' };
const WIFI = { isConnected: true, type: 'WIFI' };
const CELLULAR = { isConnected: true, type: 'CELLULAR' };

function collectReports(states: object[]) {
  const reports: boolean[] = [];
  expoNetwork.subscribe((isConnected) => reports.push(isConnected));
  const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall!;
  states.forEach((state) => emitState(state));
  return reports;
}

it('reports changes of connection and network type, and no repeats', () => {
  const reports = collectReports([OFFLINE, WIFI, WIFI, CELLULAR, OFFLINE]);

  expect(reports).toEqual([false, true, true, false]);
});

it('ignores the connected state that iOS sends to each new listener', () => {
  expect(collectReports([WIFI])).toEqual(Platform.OS === 'ios' ? [] : [true]);
});
