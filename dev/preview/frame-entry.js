// Entry of index.html: the phone frame and the controls beside it. Its query parameters go to app.html.
import { AD_MODES } from '#dev/fakes/ad-slot.js'
import { applyControlByName, simulateBackgroundTime } from '#dev/preview/device-controls.js'
import { scenarioByName } from '#dev/scenarios/registry.js'

const appFrame = document.querySelector('iframe')
const launchForm = document.getElementById('launch-controls')
const parameters = new URLSearchParams(location.search)

launchForm.elements.scenario.append(...Object.keys(scenarioByName).map(name => new Option(name)))
launchForm.elements.adMode.append(...AD_MODES.map(mode => new Option(mode)))
for (const select of launchForm.querySelectorAll('select')) select.value = parameters.get(select.name) ?? ''

launchForm.addEventListener('change', () => {
  location.search = new URLSearchParams([...new FormData(launchForm)].filter(([, value]) => value !== ''))
})
document.getElementById('device-controls').addEventListener('change', ({ target }) => {
  applyControlByName[target.name](appFrame.contentWindow.hushtape.services, target.checked)
})
document.getElementById('background-button').addEventListener('click', () => simulateBackgroundTime(appFrame.contentWindow))
window.addEventListener('message', ({ source, data }) => {
  if (source === appFrame.contentWindow && 'note' in data) document.getElementById('note').textContent = data.note
})

Object.defineProperty(window, 'hushtape', { get: () => appFrame.contentWindow.hushtape })

const isFrameVisible = document.querySelector('aside').checkVisibility()
if (!isFrameVisible) parameters.set('systemBars', 'off')
appFrame.src = `app.html?${parameters}`
