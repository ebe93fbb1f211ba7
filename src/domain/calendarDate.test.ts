import { execFileSync } from 'node:child_process';

import fc from 'fast-check';

import {
  countDaysBetween,
  countFullYearsBetween,
  formatCalendarDate,
  parseCalendarDate,
} from './calendarDate';
import { LANGUAGES } from './language';

const PROPERTY_OPTIONS = { seed: 20270110 };
const dateArbitrary = fc
  .date({ min: new Date('1930-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
  .map(date => date.toISOString().slice(0, 10));

describe('parseCalendarDate', () => {
  it.each([
    '05/03/2029',
    '5-3-29',
    '5.3.2029',
    '05032029',
    '5 Mar 2029',
    '05-MAR-29',
    '5th March, 2029',
    '५ मार्च २०२९',
    ' 2029-03-05 ',
  ])('reads %j as the fifth of March', text => {
    expect(parseCalendarDate(text)).toBe('2029-03-05');
  });

  it.each([
    '',
    '31/02/2029',
    '29/02/2027',
    '03/31/2029',
    '5 Ju 2029',
    '5/3/58',
    'Mar-27',
    '5/3/0029',
  ])('returns null for %j', text => {
    expect(parseCalendarDate(text)).toBeNull();
  });

  it.each(LANGUAGES)('reads back any date formatted in %s', language => {
    fc.assert(
      fc.property(dateArbitrary, date => {
        expect(parseCalendarDate(formatCalendarDate(date, language))).toBe(date);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('countFullYearsBetween', () => {
  it.each([
    ['2027-03-04', 17],
    ['2027-03-05', 18],
  ])('on %s counts %d years since 5 March 2009', (date, expectedYearCount) => {
    expect(countFullYearsBetween('2009-03-05', date)).toBe(expectedYearCount);
  });
});

describe.each(['Asia/Kolkata', 'America/Los_Angeles', 'Pacific/Auckland'])('in %s', timeZone => {
  // A process's time zone is fixed once Jest has started, so the module runs in a child process.
  const SCRIPT = `
    const dates = require('./src/domain/calendarDate.ts');
    const results = JSON.parse(process.argv[1]).map(date => [
      dates.getLocalDate(new Date(date + 'T23:59').getTime()),
      dates.formatCalendarDate(date, 'en'),
      dates.countDaysBetween('2027-01-10', date),
    ]);
    console.log(JSON.stringify(results));`;

  it('keeps the day, the text and the day count of any date', () => {
    const dates = fc.sample(dateArbitrary, PROPERTY_OPTIONS);

    const output = execFileSync(
      process.execPath,
      ['--import', 'tsx', '--eval', SCRIPT, JSON.stringify(dates)],
      { env: { ...process.env, TZ: timeZone }, encoding: 'utf8' },
    );

    expect(JSON.parse(output)).toEqual(
      dates.map(date => [
        date,
        formatCalendarDate(date, 'en'),
        countDaysBetween('2027-01-10', date),
      ]),
    );
  });
});
