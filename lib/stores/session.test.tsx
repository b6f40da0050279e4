import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { createApiClient, readResponse } from '@/lib/api/client';
import { createErrorResponse, installFakeApi } from '@/test/fake-api';
import { createFakeServices } from '@/test/fake-services';
import { ASHA } from '@/test/people';
import { advanceTime, renderApp } from '@/test/render-app';
import { createAccountStore, restoreAccountStores } from './account-store';
import { endSession, startSession, useSession } from './session';

async function readStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

test('the end of a session removes birth details from the phone', async () => {
  const { services } = await renderApp('/kundli');
  expect(await readStorage()).toContain(ASHA.birthDate);

  await act(() => endSession(services.tokenStore, 'signedOut'));
  await advanceTime();
  expect(await readStorage()).not.toContain(ASHA.birthDate);
});

test('a late 401 for an earlier session leaves the current one signed in', async () => {
  const services = createFakeServices();
  await startSession(services.tokenStore, 'first-token');
  installFakeApi({
    'GET /me': async () => {
      await startSession(services.tokenStore, 'second-token');
      return createErrorResponse(401, { code: 'unauthenticated' });
    },
  });

  await expect(readResponse(createApiClient(services).GET('/me'))).rejects.toThrow();
  expect(useSession.getState().token).toBe('second-token');
});

test('a store that is first used after start-up holds its saved state at once', async () => {
  await AsyncStorage.setItem('account.store.counter', '{"state":{"count":3},"version":1}');
  await restoreAccountStores();

  expect(createAccountStore('counter', 1, { count: 0 }).getState()).toEqual({ count: 3 });
});
