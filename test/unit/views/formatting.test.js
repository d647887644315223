import { formatDuration, formatTimer } from '#core/format-duration.js'
import { createDateFormatter } from '#views/formatting/dates.js'
import { formatLongDuration, formatSpokenDuration, formatTimerWithTenths } from '#views/formatting/durations.js'
import { formatChannels, formatSampleRate, formatSize } from '#views/formatting/quantities.js'

test.each([
  [-1, '0:00'], [42_999, '0:42'], [2_886_000, '48:06'], [3_600_000, '1:00:00'], [5_500_000, '1:31:40'], [43_200_000, '12:00:00']
])('formatDuration(%d) is %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected)
})

test.each([[0, '00:00'], [42_000, '00:42'], [3_599_999, '59:59'], [5_500_000, '1:31:40']])('formatTimer(%d) is %s', (durationMs, expected) => {
  expect(formatTimer(durationMs)).toBe(expected)
})

test.each([[-50, '00:00.0'], [510_000, '08:30.0'], [767_399, '12:47.3']])('formatTimerWithTenths(%d) is %s', (durationMs, expected) => {
  expect(formatTimerWithTenths(durationMs)).toBe(expected)
})

test.each([
  [42_000, '42 s'], [720_000, '12 min'], [7_200_000, '2 h'], [33_120_000, '9 h 12 min']
])('formatLongDuration(%d) is %s', (durationMs, expected) => {
  expect(formatLongDuration(durationMs)).toBe(expected)
})

test.each([
  [0, '0 seconds'], [61_000, '1 minute 1 second'], [7_200_000, '2 hours'], [5_500_000, '1 hour 31 minutes 40 seconds']
])('formatSpokenDuration(%d) is %s', (durationMs, expected) => {
  expect(formatSpokenDuration(durationMs)).toBe(expected)
})

test.each([
  [0, '0 kB'], [340_000, '340 kB'], [999_600, '1.0 MB'], [5_640_000, '5.6 MB'], [9_960_000, '10 MB'], [44_200_000, '44 MB'], [1_200_000_000, '1.2 GB']
])('formatSize(%d) is %s', (sizeBytes, expected) => {
  expect(formatSize(sizeBytes)).toBe(expected)
})

test.each([[22_050, '22.05 kHz'], [44_100, '44.1 kHz'], [48_000, '48 kHz']])('formatSampleRate(%d) is %s', (sampleRateHz, expected) => {
  expect(formatSampleRate(sampleRateHz)).toBe(expected)
})

test.each([[1, 'Mono'], [2, 'Stereo']])('formatChannels(%d) is %s', (channelCount, expected) => {
  expect(formatChannels(channelCount)).toBe(expected)
})

test.each([
  ['en-GB', '2027-01-10T09:12', '2027-01-10T12:00', /^Today 09:12$/],
  ['en-US', '2027-01-10T09:12', '2027-01-10T12:00', /^Today 9:12\sAM$/],
  ['en-GB', '2026-12-31T23:59', '2027-01-01T00:01', /^Yesterday$/],
  ['en-GB', '2027-01-08T09:12', '2027-01-10T12:00', /^Fri,? 8 Jan$/],
  ['en-GB', '2026-12-28T09:12', '2027-01-10T12:00', /^28 Dec 2026$/],
  ['en-US', '2026-12-28T09:12', '2027-01-10T12:00', /^Dec 28, 2026$/]
])('in %s, the date %s seen at %s matches %s', (locale, dateValue, now, expected) => {
  expect(createDateFormatter(locale)(dateValue, Date.parse(now))).toMatch(expected)
})
