import type { ErrorEvent, StackFrame } from '@sentry/react-native'

function codeLocation(frame: StackFrame): StackFrame {
	return {
		// In a browser a frame can name the page, whose address may hold a code.
		filename: frame.filename?.match(/[\w.-]+\.(?:js|(?:js)?bundle)$/)
			? frame.filename
			: undefined,
		function: frame.function,
		lineno: frame.lineno,
		colno: frame.colno,
		in_app: frame.in_app
	}
}

/**
 * Rebuilds an event from the few fields that cannot hold anyone's words. An
 * error's message can quote the data that caused it, so only its type is kept.
 */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
	return {
		type: undefined,
		event_id: event.event_id,
		timestamp: event.timestamp,
		level: event.level,
		platform: event.platform,
		release: event.release,
		dist: event.dist,
		environment: event.environment,
		sdk: event.sdk,
		debug_meta: event.debug_meta,
		contexts: {
			os: {
				name: event.contexts?.os?.name,
				version: event.contexts?.os?.version
			},
			device: { model: event.contexts?.device?.model }
		},
		exception: {
			values: event.exception?.values?.map(thrown => ({
				type: thrown.type,
				mechanism: thrown.mechanism && {
					type: thrown.mechanism.type,
					handled: thrown.mechanism.handled
				},
				stacktrace: {
					frames: thrown.stacktrace?.frames?.map(codeLocation)
				}
			}))
		}
	}
}
