import { randomUUID } from 'node:crypto';
import type { Person } from '@/lib/api/people';
import { ASHA, ROHAN, UNKNOWN_TIME } from '@/test/people';
import { disconnectServer, expect, failRequests, signIn, stallRequests } from '../support/app';
import { defineScene } from '../support/scenes';

/** 80 characters, the longest name that the form accepts. */
const LONGEST_NAME =
  'Lakshmipriyadarshini Venkatanarasimharajuvaripeta Subrahmanyam Krishnamurthy Rao';
const LONGEST_HINDI_NAME = 'श्रीमंत राजराजेश्वरप्रसाद लक्ष्मीनारायण चंद्रशेखर विश्वनाथ त्र्यंबकेश्वर देशमुख';
const LARGE_FAMILY: Person[] = [
  {
    ...ASHA,
    name: LONGEST_NAME,
    placeName: 'Thiruvananthapuram, Kerala',
    hindiPlaceName: 'तिरुवनंतपुरम, केरल',
  },
  { ...ROHAN, name: LONGEST_HINDI_NAME },
  { ...ROHAN, ...UNKNOWN_TIME, name: 'Dadaji', birthDate: '1943-11-02' },
  ...['Kabir', 'किरण', 'Om', 'Vikram Singh', 'Arjun', 'Dev', 'Ishaan'].map((name, index) => ({
    ...ROHAN,
    name,
    birthDate: `${1960 + index * 9}-06-21`,
  })),
];

defineScene('people-large-family', async ({ page, t, captureScreen }) => {
  const pressButton = (name: string) => page.getByRole('button', { name }).click();
  await signIn(page, { people: LARGE_FAMILY, plan: 'family' });
  await page.goto('/people');
  await expect(page.getByText(t('people.list.count', { used: 10, limit: 10 }))).toBeVisible();
  await captureScreen('1-list');
  await pressButton(t('people.list.delete', { name: LONGEST_HINDI_NAME }));
  await captureScreen('2-delete');
  await page.goto('/kundli');
  await page.getByRole('radio', { name: t('people.chartStyles.south') }).click();
  await page.getByRole('radio', { name: t('kundli.kinds.d9.tab') }).click();
  await captureScreen('3-kundli');
  await pressButton(LONGEST_NAME);
  await captureScreen('4-switcher');
  await page.goto('/match');
  await pressButton(t('match.setup.chooseSide.groom'));
  await pressButton(LONGEST_HINDI_NAME);
  await captureScreen('5-match-setup');
  await pressButton(t('match.setup.submit'));
  await page.getByRole('radio', { name: t('match.tabs.manglik') }).click();
  await captureScreen('6-match-result');
});

defineScene('people-editor', async ({ page, t, captureScreen }) => {
  const pressButton = (name: string) => page.getByRole('button', { name }).click();
  await signIn(page, { people: [{ ...ASHA, ...UNKNOWN_TIME }] });
  await page.goto(`/people/${randomUUID()}`);
  await expect(page.getByText(t('people.editor.notFoundTitle'))).toBeVisible();
  await captureScreen('1-not-found');
  await page.goto('/kundli');
  await pressButton(t('kundli.unknownTime.action'));
  await disconnectServer(page);
  await pressButton(t('people.editor.save'));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('2-offline-save');
  await pressButton(t('people.editor.birthPlace'));
  await captureScreen('3-city-start');
  await page.getByRole('textbox', { name: t('people.city.searchLabel') }).fill('Nowhereville');
  await expect(page.getByText(t('people.city.noMatchTitle'))).toBeVisible();
  await captureScreen('4-city-no-match');
});

// Every screen that needs a person shows these states, through `MissingPersonState`.
defineScene('people-unavailable', async ({ page, t, captureScreen }) => {
  await signIn(page);
  await stallRequests(page, '/people');
  await page.goto('/kundli');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('1-loading');
  await failRequests(page, '/people');
  await page.reload();
  await expect(page.getByText(t('errors.title'))).toBeVisible();
  await captureScreen('2-error');
  await disconnectServer(page);
  await page.goto('/match');
  await expect(page.getByRole('heading', { name: t('errors.offlineTitle') })).toBeVisible();
  await captureScreen('3-offline');
});
