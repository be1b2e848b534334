export type CodePurpose = 'verify' | 'reset' | 'change'

declare module '#platform/database/tables' {
	interface Tables {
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
