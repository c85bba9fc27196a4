import { HOUR_MS, ukHourMs } from '@/core/calendar/uk-clock';
import { hillById } from '@/core/hills/catalogue';
import { fixedWeather } from '@/core/stand-in/weather';
import { expect, START_MS, test } from './support/fixtures';
import { BEN_NEVIS, button, choice, launch, shown } from './support/steps';

const todayAt = (hour: number) => ukHourMs('2027-01-06', hour);

test('a thundery day on Ben Nevis is not praised, and follows the clock', async ({
  page,
  world,
}) => {
  world.standIn.setWeather(
    fixedWeather((_, timeMs) =>
      timeMs === todayAt(12) ? { precipMm: 2, capeJPerKg: 600 } : undefined,
    ),
  );
  await launch(page, `/hill/${BEN_NEVIS.id}`);
  await expect(page.getByTestId('day-1')).toHaveAccessibleName(/9\d, serious hazard; Thunder$/);
  await expect(page.getByTestId('detail-band')).toHaveCount(0);
  await expect(shown(page, /Great, but the score does not count the thunder/)).toBeVisible();
  await expect(page.getByTestId('thunder-bolts')).toBeVisible();
  await expect(page.getByTestId('hourly-chart')).toContainText('Now');
  const card = page.getByTestId('hazard-thunder');
  await expect(card).toContainText('Thunder possible from 11:00 to 12:00');
  await expect(card).not.toContainText('over by now');

  await world.setTime(todayAt(17.1));
  await expect(card).toContainText('Should be over by now');
  await expect(shown(page, /scored hours, 09:00 to 17:00, have passed/)).toBeVisible();
});

test('a snowy weekend can be chosen and regained, with its avalanche forecast', async ({
  page,
  world,
}) => {
  world.standIn.setWeather(fixedWeather({ tempC: -2, snowDepthM: 0.4, freezingLevelM: 900 }));
  await launch(page, `/hill/${BEN_NEVIS.id}`);
  await choice(page, 'Weekend').click();
  await expect(shown(page, 'Saturday: Hazards')).toBeVisible();
  await expect(shown(page, /is only an outlook/)).toHaveText([/^Sunday/]);

  await page.getByTestId('day-2').click();
  await expect(choice(page, 'Weekend')).not.toBeChecked();
  await expect(page.getByTestId('factor-temp')).toContainText('Freezing level down to 900 m');
  await expect(button(page, 'Avalanche forecast: Lochaber')).toBeVisible();

  await choice(page, 'Weekend').click();
  await expect(shown(page, 'Sunday: Hazards')).toBeVisible();
});

test('a day kept from an earlier answer says so on the strip', async ({ page, world }) => {
  world.standIn.setWeather(fixedWeather());
  await launch(page, `/hill/${BEN_NEVIS.id}`);
  await expect(page.getByTestId('detail-band')).toHaveText('Great');

  world.standIn.setWeather(
    fixedWeather((_, timeMs) => (timeMs > todayAt(23) ? { gust10mKmh: null } : undefined)),
  );
  await world.setTime(START_MS + 3 * HOUR_MS);
  await expect(page.getByTestId('day-2')).toHaveAccessibleName(/Great; From an older forecast$/);
  await expect(page.getByTestId('day-2')).toContainText('Older');
  await expect(page.getByTestId('day-1')).not.toContainText('Older');
});

test('an old score that newer forecasts nearby contradict is not praised', async ({
  page,
  world,
}) => {
  world.standIn.setWeather(fixedWeather());
  await launch(page, `/hill/${BEN_NEVIS.id}`);
  await expect(page.getByTestId('detail-band')).toHaveText('Great');

  world.standIn.failPlace(hillById(BEN_NEVIS.id), 'null-arrays');
  world.standIn.setWeather(fixedWeather({ gust10mKmh: 100 }));
  await world.setTime(START_MS + 3 * HOUR_MS);
  await expect(shown(page, /^Out of date\./)).toBeVisible();
  await expect(page.getByTestId('day-2')).toHaveAccessibleName(/out of date/);
  await expect(shown(page, /Great|clear skies/)).toHaveCount(0);
  await expect(shown(page, /[23] h old/)).toBeVisible();
});
