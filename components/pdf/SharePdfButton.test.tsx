import { screen } from '@testing-library/react-native';
import { createKundliReport } from '@/lib/pdf/kundli/report';
import { pressButton, renderApp } from '@/test/render-app';

jest.mock('@/lib/pdf/kundli/report');

test('the button is busy before the report starts to be built', async () => {
  let wasBusy = false;
  createKundliReport.mockImplementation(() => {
    wasBusy = screen.queryByRole('button', { name: 'Download PDF', busy: true }) !== null;
  });
  await renderApp('/kundli');
  await pressButton('Download PDF');
  expect(wasBusy).toBe(true);
});
