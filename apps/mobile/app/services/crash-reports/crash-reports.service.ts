import { scrubEvent } from './scrub-event'

/** Without a DSN, Sentry's code is never loaded. */
export async function startCrashReports(
	dsn: string | undefined
): Promise<void> {
	if (!dsn) return
	const Sentry = await import('@sentry/react-native')
	Sentry.init({
		dsn,
		sendDefaultPii: false,
		attachScreenshot: false,
		attachViewHierarchy: false,
		// Breadcrumbs hold addresses, searches and the labels of what was tapped.
		maxBreadcrumbs: 0,
		beforeBreadcrumb: () => null,
		beforeSend: scrubEvent
	})
}
