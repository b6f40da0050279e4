import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { Person } from '@/lib/api/people';
import { queryClient } from '@/lib/api/query-client';
import type { Language } from '@/lib/i18n/translator';
import { ServicesContext, type Services } from '@/lib/services/services';
import { clearAccountStores } from '@/lib/stores/account-store';
import { setLanguage } from '@/lib/stores/settings';
import { installFakeApi, type FakeRoutes } from './fake-api';
import { createFakeServices } from './fake-services';
import { ASHA } from './people';

interface RenderOptions {
  people?: Person[];
  language?: Language;
  routes?: FakeRoutes;
  services?: Partial<Services>;
  /** The contents of AsyncStorage at launch. */
  savedItems?: Record<string, string>;
  /** The instant that the fake clock starts at. */
  now?: string;
}

/** Advances the fake clock and lets the promises and renders that follow finish. */
export async function advanceTime(milliseconds = 500) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function pressButton(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

/** Starts the whole app at `url`, signed in unless `services` says otherwise. */
export async function renderApp(url: string, options: RenderOptions = {}) {
  const { people = [ASHA], language = 'en', now = '2027-01-10T04:00:00Z' } = options;
  jest.useFakeTimers({ now: new Date(now) });
  queryClient.clear();
  await clearAccountStores();
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(Object.entries(options.savedItems ?? {}));
  setLanguage(language);

  const services = { ...createFakeServices(), ...options.services };
  const user = {
    id: 'test-user',
    email: 'asha@example.com',
    provider: 'email',
    language,
    homeCityId: null,
  };
  const requests = installFakeApi({
    'GET /me': user,
    'GET /people': { people },
    ...options.routes,
  });
  const result = renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await advanceTime();
  await advanceTime();
  return { requests, services, getPathname: result.getPathname };
}
