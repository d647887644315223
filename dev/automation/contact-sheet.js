const GAP_PX = 24

/** Writes one PNG that shows `screenshots`, an array of `{ label, png }`, side by side. */
export async function writeContactSheet ({ page, screenshots, viewport, outputPath }) {
  const figures = screenshots.map(({ label, png }) => `
    <figure style="margin: 0; width: ${viewport.width}px">
      <figcaption style="margin-bottom: 8px; white-space: nowrap; overflow: hidden">${label}</figcaption>
      <img style="display: block; width: 100%" src="data:image/png;base64,${png.toString('base64')}">
    </figure>`)
  await page.setContent(`
    <body style="margin: 0; width: max-content; padding: ${GAP_PX}px; display: flex; gap: ${GAP_PX}px; background: #9a9388; font: 15px monospace">
      ${figures.join('')}
    </body>`)
  await page.screenshot({ path: outputPath, fullPage: true })
}
