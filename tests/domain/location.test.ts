import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isoTime } from '@/domain/dates';
import { distanceBetween, placeOf, stampOf } from '@/domain/location';
import { holds } from './support';

const NOW = Date.parse('2027-03-10T08:00:00Z');
const unit = { lat: 0, lng: 179.9995, radiusM: 200 };
const fix = (ageMs: number, fields = {}) => ({
  lat: 0,
  lng: 179.9995,
  accuracyM: 8,
  fixedAt: NOW - ageMs,
  mocked: false,
  ...fields,
});

test('distance agrees with the angle between two points on a sphere', () => {
  const degrees = (most: number) => fc.integer({ min: -most * 1e4, max: most * 1e4 }).map((n) => n / 1e4);
  const point = fc.record({ lat: degrees(90), lng: degrees(180) });
  const vector = ({ lat, lng }) => {
    const [north, east] = [lat, lng].map((angle) => (angle * Math.PI) / 180);
    return [Math.cos(north) * Math.cos(east), Math.cos(north) * Math.sin(east), Math.sin(north)];
  };
  holds(
    fc.property(point, point, (a, b) => {
      const dot = vector(a).reduce((sum, part, at) => sum + part * vector(b)[at], 0);
      return Math.abs(distanceBetween(a, b) - 6_371_008.8 * Math.acos(Math.max(-1, Math.min(1, dot)))) < 1;
    }),
  );
});

test.each([
  ['no fix', null, { locationSource: 'none', site: 'unverified', distanceM: null }],
  ['a fix of 30 s', fix(30_000), { locationSource: 'live', site: 'on' }],
  ['a fix just over 30 s', fix(30_001), { locationSource: 'cached', site: 'on' }],
  ['a fix of 10 minutes', fix(600_000), { site: 'on' }],
  ['an older fix from elsewhere', fix(600_001, { lat: 5 }), { locationSource: 'cached', site: 'unverified' }],
  ['a fix across the date line', fix(0, { lng: -179.9995 }), { site: 'on', distanceM: 111 }],
  ['a fix past the radius', fix(0, { lat: 0.00181 }), { site: 'off', distanceM: 201 }],
  ['a mocked fix', fix(0, { mocked: true }), { site: 'on', mocked: true }],
])("%s is judged alike whether or not the phone's clock is right", (_, given, expected) => {
  for (const stampedAt of [NOW, NOW - 365 * 86_400_000]) {
    expect(placeOf(stampOf(given, NOW, stampedAt), isoTime(stampedAt), unit)).toMatchObject(expected);
  }
});
