/** A "no" whose message is fit to show to the person who asked. */
export class Refusal extends Error {
	readonly status: number
	readonly code: string
	readonly fields?: Record<string, string>

	constructor(
		status: number,
		code: string,
		message: string,
		fields?: Record<string, string>
	) {
		super(message)
		this.status = status
		this.code = code
		this.fields = fields
	}
}

export function badField(field: string, message: string): Refusal {
	return new Refusal(400, 'invalid', message, { [field]: message })
}

export function tooLarge(message: string): Refusal {
	return new Refusal(413, 'too_large', message)
}

export function signedOut(): Refusal {
	return new Refusal(401, 'signed_out', 'Sign in to carry on.')
}

export function forbidden(message: string): Refusal {
	return new Refusal(403, 'forbidden', message)
}

/** Throws the policy's answer, if it gave a reason to refuse. */
export function refuseIf(reason: string | null): void {
	if (reason) throw forbidden(reason)
}

/** The row, or a 404 that does not say whether it exists for someone else. */
export function found<Row>(row: Row | undefined | null, what: string): Row {
	if (row === undefined || row === null)
		throw new Refusal(
			404,
			'not_found',
			`That ${what} is no longer there, or is not yours to see.`
		)
	return row
}

export function conflict(
	code: string,
	message: string,
	field?: string
): Refusal {
	return new Refusal(
		409,
		code,
		message,
		field ? { [field]: message } : undefined
	)
}

/** Refuses an edit made from a copy that someone else has since changed. */
export function assertVersion(current: number, seen: number | undefined): void {
	if (seen !== undefined && seen !== current)
		throw conflict(
			'edited_elsewhere',
			'Someone else changed this a moment ago. Check it and try again.'
		)
}
