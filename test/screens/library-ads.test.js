import { screen } from '@testing-library/react-native'
import { StyleSheet } from 'react-native'

import { lockEngaged } from '#core/lock/slice.js'
import { settingsChanged } from '#core/settings/slice.js'
import { AD_BANNER_TEXT } from '#dev/fakes/ad-banner.js'
import { createRecordings } from '#test/support/library-actions.js'
import { advanceTime, renderApp, runAndSettle } from '#test/support/render-app.jsx'
import { AD_TOUCH_DELAY_MS, AdSlot } from '#views/pages/library/ad-slot.jsx'

const RETRY_OBSERVATION_MS = 600_000

const renderAppWithAds = (mode, options) => renderApp({ ...options, serviceOptions: { adSlot: { mode } } })
const queryBanner = () => screen.queryByText(AD_BANNER_TEXT, { includeHiddenElements: true })
const querySlot = () => screen.UNSAFE_queryByType(AdSlot)

function isTouchable (element) {
  return element === null || (StyleSheet.flatten(element.props.style)?.pointerEvents !== 'none' && isTouchable(element.parent))
}

test('a loaded ad ignores touches for its first second', async () => {
  await renderAppWithAds('loads')

  await advanceTime(AD_TOUCH_DELAY_MS - 1)
  expect(isTouchable(queryBanner())).toBe(false)

  await advanceTime(1)
  expect(isTouchable(queryBanner())).toBe(true)
})

test.each(['fails', 'refuses'])('an ad that %s leaves no slot, no message and no retry', async mode => {
  const app = await renderAppWithAds(mode)

  await advanceTime(RETRY_OBSERVATION_MS)
  await app.pressButton('Settings')
  await app.pressButton('Back')

  expect(querySlot()).toBeNull()
  expect(app.services.adSlot.getLoadCount()).toBe(1)
})

test('an ad that hangs has no slot until it loads', async () => {
  const app = await renderAppWithAds('hangs')
  expect(querySlot()).toBeNull()

  await runAndSettle(app.services.adSlot.finishPendingLoad)

  expect(queryBanner()).toBeOnTheScreen()
})

test.each([null, 'denied'])('no ad loads while a required consent is %s', async adConsent => {
  const app = await renderAppWithAds('requiresConsent', { settings: { adConsent } })

  expect(app.services.adSlot.getLoadCount()).toBe(0)
  expect(querySlot()).toBeNull()
})

test('giving the required consent loads the ad', async () => {
  const app = await renderAppWithAds('requiresConsent')

  await runAndSettle(() => app.store.dispatch(settingsChanged({ adConsent: 'granted' })))

  expect(app.services.adSlot.getLoadRequests()).toEqual([{ hasConsent: true }])
  expect(queryBanner()).toBeOnTheScreen()
})

test('withdrawing the required consent removes the ad', async () => {
  const app = await renderAppWithAds('requiresConsent', { settings: { adConsent: 'granted' } })
  expect(queryBanner()).toBeOnTheScreen()

  await runAndSettle(() => app.store.dispatch(settingsChanged({ adConsent: 'denied' })))

  expect(querySlot()).toBeNull()
})

test.each([
  ['Recording page', 'Record'],
  ['Player', /^Alpha,/],
  ['Settings page', 'Settings']
])('the ad is not mounted under the %s', async (_, buttonName) => {
  const app = await renderAppWithAds('loads', { recordings: createRecordings('Alpha') })
  expect(queryBanner()).toBeOnTheScreen()

  await app.pressButton(buttonName)

  expect(queryBanner()).toBeNull()
})

test('the ad is not mounted while the app is locked', async () => {
  const app = await renderAppWithAds('loads')

  await runAndSettle(() => app.store.dispatch(lockEngaged()))

  expect(queryBanner()).toBeNull()
})

test('the ad ignores touches again after a return to the Library', async () => {
  const app = await renderAppWithAds('loads')
  await advanceTime(AD_TOUCH_DELAY_MS)

  await app.pressButton('Settings')
  await app.pressButton('Back')

  expect(isTouchable(queryBanner())).toBe(false)
})
