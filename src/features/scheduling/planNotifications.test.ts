import { createI18n } from '@/i18n/createI18n';
import { createZonedMoment, moment } from '@/utils/moment';

import { type PlanInput, planNotifications } from './planNotifications';

const DEFAULT_INPUT: PlanInput = {
  now: new Date('2027-01-11T12:00:00+01:00'),
  timeZone: 'Europe/Madrid',
  t: createI18n('en').getFixedT('en', 'scheduling'),
  hasPermission: true,
  isDailyOffersOn: true,
  hasChoices: true,
  exhaustedStackDate: null,
  releaseReminders: [],
  elapsedIds: [],
};

function listNotifications(overrides: Partial<PlanInput> = {}) {
  return planNotifications({ ...DEFAULT_INPUT, ...overrides }).notifications;
}

function listLocalTimes(overrides: Partial<PlanInput> = {}) {
  const timeZone = overrides.timeZone ?? DEFAULT_INPUT.timeZone;
  return listNotifications(overrides).map(({ fireAt }) =>
    createZonedMoment(fireAt, timeZone).format('YYYY-MM-DD HH:mm'),
  );
}

function buildReminder(productId: string, releaseDate: string) {
  return { productId, productName: 'Air Jordan 4', sizeKey: null, releaseDate };
}

describe('the 20:00 notification', () => {
  it('starts today before 20:00', () => {
    expect(listLocalTimes({ now: new Date('2027-01-11T19:59:59+01:00') })[0]).toBe(
      '2027-01-11 20:00',
    );
  });

  it('starts tomorrow from 20:00 on', () => {
    expect(listLocalTimes({ now: new Date('2027-01-11T20:00:00+01:00') })[0]).toBe(
      '2027-01-12 20:00',
    );
  });

  it.each([
    ['spring', '2027-03-27T12:00:00Z', ['2027-03-27T19:00:00.000Z', '2027-03-28T18:00:00.000Z']],
    ['autumn', '2027-10-30T12:00:00Z', ['2027-10-30T18:00:00.000Z', '2027-10-31T19:00:00.000Z']],
  ])('stays at 20:00 across the %s clock change', (_season, now, expectedInstants) => {
    const notifications = listNotifications({ now: new Date(now) }).slice(0, 2);

    expect(notifications.map(({ fireAt }) => fireAt.toISOString())).toEqual(expectedInstants);
  });

  it.each([
    'Europe/London',
    'America/Santiago',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
  ])('has 30 consecutive dates at 20:00 all year in %s', (timeZone) => {
    for (let hourOffset = 0; hourOffset < 365 * 24; hourOffset += 401) {
      const times = listLocalTimes({
        timeZone,
        now: moment(DEFAULT_INPUT.now).add(hourOffset, 'hours').toDate(),
      });

      const expectedTimes = Array.from({ length: 30 }, (_, dayIndex) =>
        moment.utc(times[0]).add(dayIndex, 'days').format('YYYY-MM-DD [20:00]'),
      );
      expect(times).toEqual(expectedTimes);
    }
  });

  it('skips the date of an exhausted stack and keeps 30 triggers', () => {
    const times = listLocalTimes({ exhaustedStackDate: '2027-01-11' });

    expect([times[0], times.length]).toEqual(['2027-01-12 20:00', 30]);
  });

  it('uses its own channel and opens For you', () => {
    expect(listNotifications()[0]).toMatchObject({
      channelId: 'daily-offers',
      url: 'lowtop://for-you',
    });
  });

  it.each(['isDailyOffersOn', 'hasChoices', 'hasPermission'])(
    'is absent when %s is false',
    (name) => {
      expect(listNotifications({ [name]: false })).toEqual([]);
    },
  );
});

describe('a release reminder', () => {
  const listReminders = (...releaseReminders: PlanInput['releaseReminders']) =>
    listNotifications({ isDailyOffersOn: false, timeZone: 'America/New_York', releaseReminders });

  it("fires at 09:00 in the phone's zone and opens its product", () => {
    expect(listReminders(buildReminder('p1', '2027-01-23'))).toEqual([
      expect.objectContaining({
        title: 'Out today: Air Jordan 4',
        url: 'lowtop://product/p1',
        fireAt: new Date('2027-01-23T09:00:00-05:00'),
      }),
    ]);
  });

  it('opens the product in its size', () => {
    const [reminder] = listReminders({ ...buildReminder('p1', '2027-01-23'), sizeKey: '42 2/3' });

    expect(reminder?.url).toBe('lowtop://product/p1?sizeKey=42%202%2F3');
  });

  it('is dropped when its time has passed', () => {
    expect(listReminders(buildReminder('p1', '2027-01-10'))).toEqual([]);
  });

  it('is one notification for several sizes of a product', () => {
    expect(
      listReminders(buildReminder('p1', '2027-01-23'), buildReminder('p1', '2027-01-23')),
    ).toHaveLength(1);
  });
});

it("keeps only the nearest 60, within iOS's limit of 64", () => {
  const releaseReminders = Array.from({ length: 100 }, (_, index) =>
    buildReminder(`p${index}`, moment.utc('2027-01-12').add(index, 'days').format('YYYY-MM-DD')),
  );

  const times = listLocalTimes({ releaseReminders });

  expect([times.length, times[0], times.at(-1)]).toEqual([
    60,
    '2027-01-11 20:00',
    '2027-02-10 09:00',
  ]);
});
