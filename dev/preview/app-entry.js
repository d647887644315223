// Entry of app.html. Query parameters: scenario, adMode, textScale and systemBars=off.
import { launchApp } from '#dev/preview/launch-app.js'
import { applyTextScale } from '#dev/preview/text-scale.js'

async function startPreview (parameters) {
  const serviceOptions = parameters.has('adMode') ? { adSlot: { mode: parameters.get('adMode') } } : {}
  document.body.classList.toggle('has-system-bars', parameters.get('systemBars') !== 'off')
  if (parameters.has('textScale')) applyTextScale(Number(parameters.get('textScale')))
  // A phone has its fonts before the first layout.
  await Promise.all([...document.fonts].map(font => font.load()))

  if (parameters.has('scenario')) {
    const { runScenario } = await import('#dev/preview/run-scenario.js')
    await runScenario(parameters.get('scenario'), serviceOptions)
  } else {
    const { createBrowserServices } = await import('#dev/browser/services.js')
    launchApp(await createBrowserServices(serviceOptions))
  }
}

startPreview(new URLSearchParams(location.search))
