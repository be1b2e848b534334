/** What is carried from one of Welcome's forms to the next. Never a password. */
interface Draft {
	code: string
	displayName: string
	email: string
}

export interface Drafting {
	draft: Draft
	onDraft: (change: Partial<Draft>) => void
}
