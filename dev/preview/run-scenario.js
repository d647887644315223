import { createMemoryFileSystem } from '#dev/fakes/memory-file-system.js'
import { seedLibrary } from '#dev/fakes/seed-library.js'
import { createFakeServices } from '#dev/fakes/services.js'
import * as interactions from '#dev/preview/interactions.js'
import { launchApp } from '#dev/preview/launch-app.js'
import { scenarioByName } from '#dev/scenarios/registry.js'

async function prepareScenario (name, serviceOverrides) {
  const scenario = scenarioByName[name]
  if (!scenario) throw new Error(`scenario must be a name in dev/scenarios, received ${name}`)
  const fileSystem = createMemoryFileSystem()
  await seedLibrary({ fileSystem, recordings: scenario.recordings, settings: scenario.settings })
  const services = createFakeServices({ fileSystem, ...scenario.serviceOptions, ...serviceOverrides })
  await scenario.beforeLaunch?.({ services })

  const store = launchApp(services)
  if (!scenario.isLaunchPending) await interactions.waitUntil(() => store.getState().app.launchStatus !== 'loading')
  await scenario.afterLaunch?.({ store, services, ...interactions })
}

/** Sets `data-scenario-ready` on the body when the state is reached, or `data-scenario-failed` if it is not. */
export async function runScenario (name, serviceOverrides) {
  try {
    await prepareScenario(name, serviceOverrides)
    document.body.dataset.scenarioReady = 'true'
  } catch (error) {
    document.body.dataset.scenarioFailed = 'true'
    throw error
  }
}
