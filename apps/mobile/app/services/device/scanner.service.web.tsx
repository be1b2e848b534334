import type { QrScanner } from './scanner.types'

/** A phone's own camera app opens a scanned link in the browser. */
export const qrScanner: QrScanner | null = null
