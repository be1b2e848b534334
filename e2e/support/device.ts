import type { BrowserContextOptions, LaunchOptions } from '@playwright/test'

import { chromiumPath } from '../../scripts/programs.ts'

export const PHONE_SIZE = { width: 390, height: 844 }
export const DESK_SIZE = { width: 1280, height: 800 }

export const PHONE = {
	viewport: PHONE_SIZE,
	locale: 'en-GB',
	timezoneId: 'Europe/London',
	colorScheme: 'light',
	ignoreHTTPSErrors: true
} satisfies BrowserContextOptions

export const BROWSER = {
	executablePath: chromiumPath(),
	args: ['--disable-gpu', '--disable-quic']
} satisfies LaunchOptions
