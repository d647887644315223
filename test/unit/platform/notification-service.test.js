import { createNotificationService } from '#platform/notifications/notification-service.js'

const notifeeEnums = {
  AndroidForegroundServiceType: { FOREGROUND_SERVICE_TYPE_MICROPHONE: 128 },
  AndroidImportance: { DEFAULT: 3 },
  AndroidVisibility: { PUBLIC: 1 },
  AuthorizationStatus: { DENIED: 0, AUTHORIZED: 1 },
  EventType: { DISMISSED: 0, PRESS: 1, ACTION_PRESS: 2, DELIVERED: 3 }
}
const { AuthorizationStatus, EventType } = notifeeEnums
const CONTENT = { state: 'recording', elapsedMs: 65_000, title: 'Recording', body: 'High quality' }

function flushPromises () {
  return new Promise(resolve => setImmediate(resolve))
}

function createFakeNotifee ({ authorizationStatus = AuthorizationStatus.AUTHORIZED, displayedIds = [] }) {
  const notifee = {
    displayed: new Map(displayedIds.map(id => [id, { id }])),
    channels: [],
    categories: [],
    isServiceRunning: false,
    registerForegroundService: runner => { notifee.runService = runner },
    onForegroundEvent: handler => { notifee.emitForegroundEvent = handler },
    onBackgroundEvent: handler => { notifee.emitBackgroundEvent = handler },
    getNotificationSettings: async () => ({ authorizationStatus }),
    createChannels: async channels => { notifee.channels = channels },
    setNotificationCategories: async categories => { notifee.categories = categories },
    // Slower than a stop, so unserialized calls would finish out of order.
    displayNotification: jest.fn(async notification => {
      await flushPromises()
      notifee.displayed.set(notification.id, notification)
      if (notification.android.asForegroundService) notifee.isServiceRunning = true
    }),
    stopForegroundService: jest.fn(async () => { notifee.isServiceRunning = false }),
    cancelNotification: async id => { notifee.displayed.delete(id) }
  }
  return notifee
}

function createService ({ platformName = 'android', ...notifeeOptions } = {}) {
  const notifee = createFakeNotifee(notifeeOptions)
  const service = createNotificationService({ notifee, notifeeEnums, platformName })
  const listener = jest.fn()
  return { notifee, service, listener, unsubscribe: service.subscribe(listener) }
}

function createEvent (type, actionId, notificationId = 'recording') {
  return { type, detail: { notification: { id: notificationId }, pressAction: { id: actionId } } }
}

afterEach(() => { jest.restoreAllMocks() })

describe('on Android', () => {
  test('a notification that is swiped away during a recording returns', async () => {
    const { notifee, service } = createService()
    await service.showRecordingNotification(CONTENT)
    notifee.displayed.clear()

    await notifee.emitBackgroundEvent(createEvent(EventType.DISMISSED))
    await flushPromises()
    await flushPromises()

    expect([...notifee.displayed.keys()]).toEqual(['recording'])
  })

  test('recording shows an ongoing microphone service with a chronometer at the elapsed time', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(1_000_000)
    const { notifee, service } = createService()

    await service.showRecordingNotification(CONTENT)

    expect(notifee.displayed.get('recording').android).toMatchObject({
      channelId: notifee.channels[0].id,
      asForegroundService: true,
      foregroundServiceTypes: [128],
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      smallIcon: 'ic_notification',
      visibility: 1,
      pressAction: { id: 'default' },
      showChronometer: true,
      timestamp: 935_000
    })
  })

  test.each([
    ['recording', ['Pause', 'Bookmark', 'Stop']],
    ['paused', ['Resume', 'Bookmark', 'Stop']],
    ['saving', []]
  ])('the %s state offers %j', async (state, expectedTitles) => {
    const { notifee, service } = createService()

    await service.showRecordingNotification({ ...CONTENT, state })

    expect(notifee.displayed.get('recording').android.actions.map(action => action.title)).toEqual(expectedTitles)
  })

  test('a pause keeps the service and removes the chronometer', async () => {
    const { notifee, service } = createService()

    await service.showRecordingNotification({ ...CONTENT, state: 'paused' })

    expect(notifee.isServiceRunning).toBe(true)
    expect(notifee.displayed.get('recording').android.showChronometer).toBeUndefined()
  })

  test('the service starts without the notification permission', async () => {
    const { notifee, service } = createService({ authorizationStatus: AuthorizationStatus.DENIED })

    await service.showRecordingNotification(CONTENT)

    expect(notifee.isServiceRunning).toBe(true)
  })

  test('a hide called during a display leaves no service running', async () => {
    const { notifee, service } = createService()

    await Promise.all([service.showRecordingNotification(CONTENT), service.hideRecordingNotification()])

    expect([notifee.isServiceRunning, notifee.displayed.size]).toEqual([false, 0])
  })

  test('the service runner lasts through updates and finishes at the hide', async () => {
    const { notifee, service } = createService()
    const handleFinish = jest.fn()
    await service.showRecordingNotification(CONTENT)
    notifee.runService().then(handleFinish)

    await service.showRecordingNotification({ ...CONTENT, state: 'paused' })
    const finishCountBeforeHide = handleFinish.mock.calls.length
    await service.hideRecordingNotification()
    await flushPromises()

    expect([finishCountBeforeHide, handleFinish.mock.calls.length]).toEqual([0, 1])
  })

  test('a runner that starts after the hide finishes at once', async () => {
    const { notifee, service } = createService()
    await service.showRecordingNotification(CONTENT)
    await service.hideRecordingNotification()

    await expect(notifee.runService()).resolves.toBeUndefined()
  })

  test('a hide with nothing shown sends nothing to the service', async () => {
    const { notifee, service } = createService()

    await service.hideRecordingNotification()

    expect(notifee.stopForegroundService).not.toHaveBeenCalled()
  })

  test('a failed display rejects and does not block the next one', async () => {
    const { notifee, service } = createService()
    notifee.displayNotification.mockRejectedValueOnce(new Error('refused'))

    const results = await Promise.allSettled([service.showRecordingNotification(CONTENT), service.showRecordingNotification(CONTENT)])

    expect(results.map(result => result.status)).toEqual(['rejected', 'fulfilled'])
  })

  test('a message starts no service and outlives the hide', async () => {
    const { notifee, service } = createService()

    await service.showMessageNotification({ title: 'Recording saved', body: 'Storage is almost full.' })
    await service.hideRecordingNotification()

    expect(notifee.isServiceRunning).toBe(false)
    expect([...notifee.displayed.values()]).toMatchObject([{ title: 'Recording saved', android: { channelId: notifee.channels[1].id } }])
  })
})

describe('on iOS', () => {
  test('the paused notification is silent and only its Resume opens the app', async () => {
    const { notifee, service } = createService({ platformName: 'ios' })

    await service.showRecordingNotification({ ...CONTENT, state: 'paused' })

    const { categoryId, foregroundPresentationOptions } = notifee.displayed.get('recording').ios
    const { actions } = notifee.categories.find(category => category.id === categoryId)
    expect(foregroundPresentationOptions).toMatchObject({ alert: false, banner: false, sound: false })
    expect(actions.map(({ id, foreground }) => [id, foreground])).toEqual([['resume', true], ['bookmark', false], ['stop', false]])
  })

  test('nothing is displayed without the permission', async () => {
    const { notifee, service } = createService({ platformName: 'ios', authorizationStatus: AuthorizationStatus.DENIED })

    await service.showRecordingNotification(CONTENT)

    expect(notifee.displayNotification).not.toHaveBeenCalled()
  })

  test('the notification of a killed process is removed at launch', async () => {
    const { notifee } = createService({ platformName: 'ios', displayedIds: ['recording'] })

    await flushPromises()

    expect(notifee.displayed.size).toBe(0)
  })

  test.each([['during', false, 1], ['after', true, 0]])('a press %s a recording leaves the matching notification count', async (_, isHidden, expectedCount) => {
    const { notifee, service } = createService({ platformName: 'ios' })
    await service.showRecordingNotification(CONTENT)
    if (isHidden) await service.hideRecordingNotification()
    notifee.displayed.clear()

    await notifee.emitBackgroundEvent(createEvent(EventType.ACTION_PRESS, 'bookmark'))
    await flushPromises()
    await flushPromises()

    expect(notifee.displayed.size).toBe(expectedCount)
  })
})

describe.each(['emitForegroundEvent', 'emitBackgroundEvent'])('%s', emitMethodName => {
  test.each([
    ...['pause', 'resume', 'bookmark', 'stop'].map(type => [`the ${type} action`, createEvent(EventType.ACTION_PRESS, type), [[{ type }]]]),
    ['a tap', createEvent(EventType.PRESS, 'default'), [[{ type: 'open' }]]],
    ['a delivery', createEvent(EventType.DELIVERED), []],
    ['a tap on a message', createEvent(EventType.PRESS, 'default', 'message'), []]
  ])('%s gives the listener its event, if any', async (_, event, expectedCalls) => {
    const { notifee, listener } = createService()

    await notifee[emitMethodName](event)

    expect(listener.mock.calls).toEqual(expectedCalls)
  })
})

test('an unsubscribed listener receives nothing', () => {
  const { notifee, listener, unsubscribe } = createService()

  unsubscribe()
  notifee.emitForegroundEvent(createEvent(EventType.PRESS, 'default'))

  expect(listener).not.toHaveBeenCalled()
})
