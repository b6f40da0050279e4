import { TextInput } from 'react-native';
import { createFakeNotifier } from '@/dev/services/fake-notifier';
import type { DateTimePickerProps } from '@/lib/services/date-time-picker';
import type { Services } from '@/lib/services/services';
import type { TokenStore } from '@/lib/services/token-store';

export function createMemoryTokenStore(initialToken: string | null): TokenStore {
  let storedToken = initialToken;
  return {
    read: async () => storedToken,
    write: async (token) => void (storedToken = token),
    clear: async () => void (storedToken = null),
  };
}

function FakeDateTimePicker({ onConfirm }: DateTimePickerProps) {
  return <TextInput testID="date-time-input" onChangeText={onConfirm} />;
}

export function createFakeServices(): Services {
  return {
    apiUrl: 'http://api.test',
    tokenStore: createMemoryTokenStore('test-token'),
    palmCamera: { captureJpeg: jest.fn(), clearCache: jest.fn() },
    identityProviders: [],
    billing: null,
    archiveSharer: { share: jest.fn() },
    pdfSharer: { share: jest.fn(), clear: jest.fn() },
    headingSensor: { subscribe: () => jest.fn() },
    notifier: createFakeNotifier(),
    DateTimePicker: FakeDateTimePicker,
  };
}
