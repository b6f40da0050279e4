import { screen } from '@testing-library/react-native';
import { createReading } from '@/test/readings';
import { pressButton, renderApp } from '@/test/render-app';
import { SCAN_SUMMARY } from '@/test/scans';

const ACTION = 'Add the palm for free';
const READING_BEFORE_SCAN = createReading({ createdAt: '2027-01-01T04:00:00Z' });
const READING_AFTER_SCAN = createReading({ id: '00000000-0000-4000-8000-0000000000a2' });

function openReading(reading: typeof READING_BEFORE_SCAN, currentReadings = [reading]) {
  return renderApp(`/readings/${reading.id}`, {
    routes: {
      'GET /readings': { readings: currentReadings, nextCursor: null },
      'GET /readings/*': reading,
      'PUT /readings/*': READING_AFTER_SCAN,
      'GET /scans': { scans: [SCAN_SUMMARY], nextCursor: null },
    },
  });
}

test('a natal reading from before the scan can be written again with the palm', async () => {
  const { getPathname } = await openReading(READING_BEFORE_SCAN);

  await pressButton(ACTION);

  expect(getPathname()).toBe(`/readings/${READING_AFTER_SCAN.id}`);
});

test('a natal reading from after the scan makes no offer', async () => {
  await openReading(READING_AFTER_SCAN);

  expect(screen.getByText('Virgo rising')).toBeOnTheScreen();
  expect(screen.queryByText(ACTION)).toBeNull();
});

test('a natal reading that is no longer current makes no offer, since a new one is charged', async () => {
  await openReading(READING_BEFORE_SCAN, []);

  expect(screen.getByText('Virgo rising')).toBeOnTheScreen();
  expect(screen.queryByText(ACTION)).toBeNull();
});
