import { addNetworkStateListener } from 'expo-network';

import { expoNetwork } from './network';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

it('reports changes of connection and network type, and no repeats', () => {
  const listener = jest.fn();
  expoNetwork.subscribe(listener);
  const [emitState] = jest.mocked(addNetworkStateListener).mock.calls[0];

  emitState({ isConnected: true, type: 'WIFI' });
  emitState({ isConnected: true, type: 'WIFI' });
  emitState({ isConnected: true, type: 'CELLULAR' });
  emitState({ isConnected: false, type: 'NONE' });

  expect(listener.mock.calls).toEqual([[true], [true], [false]]);
});
