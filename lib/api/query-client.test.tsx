import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { connectQueriesToDevice } from './query-client';

test('the network state is read again when the app returns to the foreground', () => {
  const addListener = jest.spyOn(AppState, 'addEventListener');
  connectQueriesToDevice();
  const [, handleStatusChange] = addListener.mock.lastCall;

  handleStatusChange('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
