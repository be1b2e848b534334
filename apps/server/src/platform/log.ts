import type { FastifyRequest } from 'fastify'
import pg from 'pg'
import { type DestinationStream, type Logger, pino } from 'pino'

export type Log = Logger

/** PostgreSQL quotes the offending value in these classes of error. */
const QUOTES_DATA = /^(22|P0)/
const EMAIL_ADDRESS = /[^\s<>"']{1,64}@[^\s<>"']+/g

function safeMessage(error: Error): string {
	if (error instanceof pg.DatabaseError && QUOTES_DATA.test(error.code ?? ''))
		return `A value was refused by ${error.routine}`
	// JSON.parse quotes the text that it could not read.
	if (error instanceof SyntaxError) return 'Malformed text'
	return error.message.replace(EMAIL_ADDRESS, '[address]')
}

/** Picks fields by name: errors carry rows, parameters and addresses too. */
function describeError(error: unknown): object {
	if (!(error instanceof Error)) return { type: typeof error }
	return {
		type: error.constructor.name,
		code: 'code' in error ? error.code : undefined,
		message: safeMessage(error),
		stack: error.stack?.match(/^ {4}at .*/gm)?.join('\n'),
		cause: error.cause ? describeError(error.cause) : undefined
	}
}

export function createLog(level: string, destination?: DestinationStream): Log {
	return pino(
		{
			level,
			timestamp: pino.stdTimeFunctions.isoTime,
			hooks: {
				// pino and Fastify both use an error's own message as the line's.
				logMethod([fields, message, ...rest], write) {
					const error =
						fields instanceof Error
							? fields
							: (fields as { err?: unknown } | null)?.err
					const borrowed =
						error instanceof Error &&
						(message ?? error.message) === error.message
					write.call(
						this,
						fields,
						borrowed ? safeMessage(error) : message,
						...rest
					)
				}
			},
			serializers: {
				err: describeError,
				// A URL can hold an invite code, a signed link or a searched name.
				req: (request: FastifyRequest) => ({
					method: request.method,
					route: request.routeOptions?.url
				})
			}
		},
		destination
	)
}
