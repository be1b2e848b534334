export const DIRECTIONS = {
	sends: {
		label: 'Send our posts',
		hint: 'Only those that a member addresses to linked schemes.',
		blocked: 'They have chosen not to receive, so nothing reaches them.',
		question: 'Stop sending to',
		warning: 'What you have already shared is withdrawn from them for good.'
	},
	receives: {
		label: 'Receive their posts',
		hint: 'They appear on the noticeboard, to read only.',
		blocked: 'They have chosen not to send, so nothing reaches you.',
		question: 'Stop receiving from',
		warning: 'What they have already shared leaves this scheme for good.'
	}
} as const

export type Direction = keyof typeof DIRECTIONS

export const OPPOSITE = { sends: 'receives', receives: 'sends' } as const
