export type CodePurpose = 'verify' | 'reset' | 'change'

declare module '#platform/database/tables' {
	interface Tables {
		/** Verified addresses that an account has moved from, kept so that erasure can reach what was sent there. */
		pastAddresses: { userId: string; email: string; until: string }
		emailCodes: {
			userId: string
			purpose: CodePurpose
			email: string
			sealedCode: string
			guesses: number
			expiresAt: string
		}
	}
}
