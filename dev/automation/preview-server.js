import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'

import { build, preview } from 'vite'

const CONFIG_PATH = fileURLToPath(new URL('../vite.config.js', import.meta.url))

/**
 * Serves the preview on a free port and resolves with `{ url, close }`; `url` has no trailing slash. It serves a
 * private bundle, so pages load quickly and concurrent runs share neither a dependency cache nor hot reloads.
 */
export async function startPreviewServer ({ configPath = CONFIG_PATH } = {}) {
  // Keeps React's warnings in the bundle.
  process.env.NODE_ENV ??= 'development'
  const outputDirectory = await mkdtemp(join(tmpdir(), 'hushtape-preview-'))
  const removeOutput = () => rm(outputDirectory, { recursive: true })
  const config = { configFile: configPath, logLevel: 'error', build: { outDir: outputDirectory, reportCompressedSize: false } }
  try {
    await build(config)
  } catch (error) {
    await removeOutput()
    throw error
  }

  const server = await preview({ ...config, preview: { port: 0 } })
  return {
    url: `http://127.0.0.1:${server.httpServer.address().port}`,
    async close () {
      await server.close()
      await removeOutput()
    }
  }
}
