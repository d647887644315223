/** Reads the scenario names from the preview's own list. */
export async function listScenarioNames ({ browser, url }) {
  const page = await browser.newPage()
  const pageErrors = []
  page.on('pageerror', error => pageErrors.push(error))
  await page.route('**/app.html*', route => route.fulfill({ body: '' }))
  await page.goto(url)
  const values = await page.locator('[name="scenario"] option').evaluateAll(options => options.map(option => option.value))
  await page.close()
  if (pageErrors.length > 0) throw pageErrors[0]
  return values.filter(value => value !== '')
}

/** Opens a scenario without the frame and resolves when its state is reached. */
export async function openScenario ({ page, url, name, textScale }) {
  await page.goto(`${url}/app.html?${new URLSearchParams({ scenario: name, ...(textScale && { textScale }) })}`)
  await page.waitForSelector('body:is([data-scenario-ready], [data-scenario-failed])', { state: 'attached' })
  if (await page.getAttribute('body', 'data-scenario-failed')) throw new Error(`Scenario ${name} did not reach its state`)
}
