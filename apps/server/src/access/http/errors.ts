import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'

import type { ErrorReply } from '@crime-watch/contract/route'

import { StorageError } from '#platform/storage/storage'

import { Refusal } from '../refusal.ts'
import { errorCode } from '../write.ts'

const DISK_FULL = /^(53100|ENOSPC)$/
const DATABASE_AWAY = /^(08|57P0|ECONN|EPIPE)/
/** pg gives these no code. */
const CONNECTION_LOST =
	/^(Connection terminated|Client .* not queryable|timeout exceeded when trying to connect)/

function asRefusal(error: FastifyError | Refusal): Refusal {
	if (error instanceof Refusal) return error
	const status = error.statusCode ?? 500
	const code = errorCode(error)
	if (code === 'FST_ERR_CTP_INVALID_JSON_BODY')
		return new Refusal(
			400,
			'invalid',
			'The request’s body is not valid JSON.'
		)
	if (status === 413)
		return new Refusal(413, 'too_large', 'The request’s body is too large.')
	if (status === 415)
		return new Refusal(
			415,
			'wrong_type',
			'The request’s body is not of a type that this route takes.'
		)
	if (status < 500)
		return new Refusal(status, 'invalid', 'The request could not be read.')
	if (DISK_FULL.test(code))
		return new Refusal(
			507,
			'disk_full',
			'The server has run out of space, so nothing was saved. Tell whoever runs it.'
		)
	if (error instanceof StorageError)
		return new Refusal(
			503,
			'unavailable',
			'Files are not available just now. Try again in a moment.'
		)
	if (DATABASE_AWAY.test(code) || CONNECTION_LOST.test(error.message))
		return new Refusal(
			503,
			'unavailable',
			'The server is busy. Try again in a moment.'
		)
	return new Refusal(
		500,
		'server_fault',
		'Something went wrong on the server. Try again.'
	)
}

export function sendError(
	error: FastifyError | Refusal,
	request: FastifyRequest,
	reply: FastifyReply
): void {
	const { status, code, message, fields } = asRefusal(error)
	if (status >= 500) request.log.error({ err: error }, 'A request failed')
	const body: ErrorReply = { error: { code, message, fields } }
	void reply
		.status(status)
		.type('application/json')
		.send(JSON.stringify(body))
}

export function sendNotFound(
	request: FastifyRequest,
	reply: FastifyReply
): void {
	sendError(
		new Refusal(404, 'not_found', 'There is nothing at this address.'),
		request,
		reply
	)
}
