export interface Failure {
	/** The HTTP status, or 0 when no reply came. */
	status: number
	code: string
	message: string
	fields: Record<string, string>
}

export class ApiError extends Error implements Failure {
	override readonly name = 'ApiError'
	readonly status: number
	readonly code: string
	readonly fields: Record<string, string>
	readonly offline: boolean

	constructor(failure: Omit<Failure, 'fields'> & Partial<Failure>) {
		super(failure.message)
		this.status = failure.status
		this.code = failure.code
		this.fields = failure.fields ?? {}
		this.offline = failure.status === 0
	}
}

export function offlineError(): ApiError {
	return new ApiError({
		status: 0,
		code: 'offline',
		message: 'This needs a connection. Try again when you are back online.'
	})
}

export function signedOutError(): ApiError {
	return new ApiError({
		status: 401,
		code: 'signed_out',
		message: 'Sign in again to carry on.'
	})
}

export function unexpectedError(status = 500): ApiError {
	return new ApiError({
		status,
		code: 'unexpected',
		message: 'Something went wrong. Try again in a moment.'
	})
}

/** Anything thrown, as an error with a sentence that can be shown. */
export function asApiError(thrown: unknown): ApiError {
	return thrown instanceof ApiError ? thrown : unexpectedError()
}

/** The server says that the caller may not see this, or that it has gone. */
export function isRefusal({ status }: Pick<Failure, 'status'>): boolean {
	return status === 403 || status === 404
}
