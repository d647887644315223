// Each *-scenarios.js file in this directory exports `scenarios`, an object of name -> scenario. All fields are optional:
//
//   recordings, settings       passed to seedLibrary; see createRecording and SAMPLE_RECORDINGS
//   serviceOptions             passed to createFakeServices
//   beforeLaunch({ services }) runs after seeding, before createApp
//   isLaunchPending            true if the scenario keeps the launch from completing
//   afterLaunch({ store, services, ...helpers })   the helpers are the exports of dev/preview/interactions.js
const scenarioModules = import.meta.glob('./*-scenarios.js', { eager: true })

export const scenarioByName = Object.assign({}, ...Object.values(scenarioModules).map(({ scenarios }) => scenarios))
