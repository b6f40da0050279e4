import { router } from 'expo-router';
import type { ReadingRequest } from '@/lib/readings/reading-input';

/** Opens the current reading for `request`, or the screen that offers to write it. */
export function openReadingRequest(request: ReadingRequest) {
  if (request.kind === 'compatibility') {
    const params = { brideId: request.person.id, groomId: request.partner.id };
    router.navigate({ pathname: '/readings/compatibility', params });
  } else {
    router.navigate({
      pathname: '/readings/new',
      params: { kind: request.kind, personId: request.person.id },
    });
  }
}
