import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { encode } from 'jpeg-js';
import { Linking } from 'react-native';
import { createErrorResponse, type FakeRoutes } from '@/test/fake-api';
import { ASHA } from '@/test/people';
import { advanceTime, pressButton, renderApp } from '@/test/render-app';
import { COMBINED_READING, SCAN, SCAN_SUMMARY } from '@/test/scans';

jest.mock('expo-camera', () => {
  const { View } = jest.requireActual('react-native');
  return {
    useCameraPermissions: jest.fn(),
    CameraView: (props: object) => <View testID="camera" {...props} />,
  };
});

/** Fine texture about `luma`, which the gate sees as sharp. */
function createSample(luma: number): string {
  const data = new Uint8Array(96 * 96 * 4).map(
    (_, index) => luma + (((index >> 2) ** 2 * 31) % 41) - 20,
  );
  return encode({ width: 96, height: 96, data }, 100).data.toString('base64');
}

function setCameraGranted(granted: boolean) {
  (useCameraPermissions as jest.Mock).mockReturnValue([{ granted }, jest.fn(), jest.fn()]);
}

const SUBMISSION_ROUTES = {
  'PUT /scans/*': { ...SCAN, status: 'capturing', result: null },
  'PUT /scans/*/photo': {},
  'POST /scans/*/analyze': SCAN,
  'DELETE /scans/*/photo': {},
};

async function openCamera(
  routes: FakeRoutes = {},
  captureJpeg = jest.fn(async () => createSample(140)),
) {
  const app = await renderApp('/palm/capture', {
    routes: { ...SUBMISSION_ROUTES, ...routes },
    services: { palmCamera: { captureJpeg, clearCache: jest.fn() } },
  });
  const layout = { x: 16, y: 140, width: 358, height: 500 };
  fireEvent(screen.getByTestId('guide-box'), 'layout', { nativeEvent: { layout } });
  fireEvent(screen.getByTestId('camera'), 'cameraReady');
  await advanceTime();
  return app;
}

beforeEach(() => setCameraGranted(true));
afterEach(() => act(() => onlineManager.setOnline(true)));

describe('the Palm tab', () => {
  test('dates a past scan in the home city, not in UTC', async () => {
    await renderApp('/palm', {
      routes: { 'GET /scans': { scans: [SCAN_SUMMARY], nextCursor: null } },
    });

    expect(screen.getByText('Scanned 9 Jan 2027 · 1 line')).toBeOnTheScreen();
  });

  test('opens Plans in place of the camera once the free scan is used', async () => {
    const entitlement = {
      plan: 'free',
      plans: [],
      limits: { palmScans: 1 },
      usage: { palmScans: 1 },
      unlocks: [],
    };
    const { getPathname } = await renderApp('/palm', {
      routes: { 'GET /entitlement': entitlement },
    });

    await pressButton('Scan a palm');

    expect(getPathname()).toBe('/plans');
  });

  test('offers no scan for a child', async () => {
    await renderApp('/palm', { people: [{ ...ASHA, birthDate: '2015-01-01' }] });

    expect(screen.getByRole('button', { name: 'Scan a palm' })).toBeDisabled();
  });

  test('launch clears the camera cache', async () => {
    const { services } = await renderApp('/palm');

    expect(services.palmCamera.clearCache).toHaveBeenCalled();
  });
});

describe('capture', () => {
  test('a denied camera links to the settings', async () => {
    setCameraGranted(false);
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await renderApp('/palm/capture');

    await pressButton('Open phone settings');

    expect(openSettings).toHaveBeenCalled();
  });

  test('offline, the camera closes and the screen asks for a connection', async () => {
    await openCamera();

    act(() => onlineManager.setOnline(false));

    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
    expect(screen.queryByTestId('camera')).toBeNull();
  });

  test('the shutter is enabled once the light has improved', async () => {
    const captureJpeg = jest.fn(async () => createSample(30));
    await openCamera({}, captureJpeg);
    expect(screen.getByRole('button', { name: 'Take the photo' })).toBeDisabled();

    captureJpeg.mockResolvedValue(createSample(140));
    await advanceTime(1000);

    expect(screen.getByRole('button', { name: 'Take the photo' })).toBeEnabled();
  });

  test('the shutter waits for a sample that is in progress', async () => {
    const captureJpeg = jest.fn(async () => createSample(140));
    await openCamera({}, captureJpeg);
    captureJpeg.mockClear().mockReturnValue(new Promise(() => {}));
    await advanceTime(1000);

    await pressButton('Take the photo');

    expect(captureJpeg).toHaveBeenCalledTimes(1);
  });

  test('the torch button switches the torch', async () => {
    await openCamera();

    await pressButton('Turn the torch on');

    expect(screen.getByTestId('camera')).toHaveProp('enableTorch', true);
  });

  test('a scan is created for the chosen hand with Keep off', async () => {
    const { requests, getPathname } = await openCamera();
    await pressButton('Right', 'radio');

    await pressButton('Take the photo');

    expect(requests.find(({ route }) => route.startsWith('PUT /scans'))?.body).toEqual({
      personId: ASHA.id,
      hand: 'right',
      photoKept: false,
    });
    expect(getPathname()).toBe(`/palm/${SCAN.id}`);
  });

  test.each([
    ['noHand', 'No hand in the photo'],
    ['backOfHand', 'That is the back of the hand'],
    ['closedHand', 'The hand is not fully open'],
  ])('the failure %s names its cause and offers a retake', async (failureCause, expectedTitle) => {
    await openCamera({ 'POST /scans/*/analyze': { ...SCAN, status: 'failed', failureCause } });
    await pressButton('Take the photo');
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();

    await pressButton('Take another photo');

    expect(screen.getByRole('button', { name: 'Take the photo' })).toBeOnTheScreen();
  });

  test('a full queue is retried after the time that the server names', async () => {
    const analyze = jest
      .fn()
      .mockReturnValueOnce(
        createErrorResponse(503, { code: 'serviceUnavailable', retryAfterSeconds: 3 }),
      )
      .mockReturnValue(SCAN);
    const { getPathname } = await openCamera({ 'POST /scans/*/analyze': analyze });
    await pressButton('Take the photo');
    expect(screen.getByText(/Your scan is in line/)).toBeOnTheScreen();

    await advanceTime(3000);

    expect(getPathname()).toBe(`/palm/${SCAN.id}`);
  });

  test('a retry after a lost reply uses the same scan id', async () => {
    const analyze = jest.fn().mockRejectedValueOnce(new TypeError()).mockReturnValue(SCAN);
    await openCamera({ 'POST /scans/*/analyze': analyze });
    await pressButton('Take the photo');

    await pressButton('Try again');

    const [firstRoute, secondRoute] = analyze.mock.calls.map(([request]) => request.route);
    expect(secondRoute).toBe(firstRoute);
  });
});

describe('the result', () => {
  const routes = { 'GET /scans/*': SCAN };

  test('a line has its length, depth, reading and course', async () => {
    await renderApp('/palm/scan-1', { routes });

    for (const text of ['Long', 'Fine', 'Heart reading', 'Ends near the Jupiter mount']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('a line that was not found is named as not visible and is not drawn', async () => {
    await renderApp('/palm/scan-1', { routes });

    await pressButton('Fate', 'radio');

    expect(screen.getByText('Not visible')).toBeOnTheScreen();
    expect(screen.queryByTestId('palm-line-fate')).toBeNull();
  });

  test('the reading follows the language', async () => {
    await renderApp('/palm/scan-1', { routes, language: 'hi' });

    expect(screen.getByText('हिंदी: Heart reading')).toBeOnTheScreen();
  });

  test('a deleted scan says that it is gone', async () => {
    const notFound = () => createErrorResponse(404, { code: 'notFound' });
    await renderApp('/palm/scan-1', { routes: { 'GET /scans/*': notFound } });

    expect(screen.getByText('This scan is gone')).toBeOnTheScreen();
  });
});

describe('Hand and Stars', () => {
  const url = '/palm/scan-1/hand-and-stars';
  const createRoutes = (savedReport: object | null, saveReply: FakeRoutes[string]) => ({
    'GET /scans/*': SCAN,
    'GET /scans/*/hand-and-stars': { report: savedReport },
    'PUT /scans/*/hand-and-stars': saveReply,
  });

  test('a row has its verdict, its confidence and the evidence of both sides', async () => {
    await renderApp(url, { routes: createRoutes(null, COMBINED_READING) });

    for (const text of ['Differ', '71% confidence', 'Broad mount', 'In Capricorn']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('a saved report is not requested again', async () => {
    const saveReport = jest.fn();
    await renderApp(url, { routes: createRoutes(COMBINED_READING, saveReport) });

    expect(screen.getByText('71% confidence')).toBeOnTheScreen();
    expect(saveReport).not.toHaveBeenCalled();
  });

  test('a locked report offers to unlock it', async () => {
    const refuse = () => createErrorResponse(402, { code: 'planLimitReached' });
    await renderApp(url, { routes: createRoutes(null, refuse) });

    expect(screen.getByRole('button', { name: 'Unlock this report' })).toBeOnTheScreen();
  });

  test('a report from earlier birth details can be replaced', async () => {
    const routes = createRoutes(COMBINED_READING, { ...COMBINED_READING, birthDetailsVersion: 2 });
    await renderApp(url, { routes, people: [{ ...ASHA, birthDetailsVersion: 2 }] });

    await pressButton('Compare again');

    expect(screen.queryByText(/earlier birth details/)).toBeNull();
  });
});

test('a kept photo whose delete fails is marked for the next launch', async () => {
  const scans = [{ ...SCAN_SUMMARY, photoKept: true }];
  await renderApp('/palm/photos', { routes: { 'GET /scans': { scans, nextCursor: null } } });

  await pressButton(/^Delete the photo/);
  await pressButton('Delete');
  fireEvent.press(screen.getByText('Close'));

  // The open sheet is modal, so it hides the list from screen readers.
  const options = { includeHiddenElements: true };
  expect(screen.getByText(/when the app next opens online/, options)).toBeOnTheScreen();
});
