import type { Permission, Role } from '@crime-watch/contract/roles'

declare module '#platform/database/tables' {
	interface Tables {
		invites: {
			id: string
			schemeId: string
			email: string
			role: Role
			permissions: Permission[]
			invitedBy: string
			codeDigest: string
			sealedCode: string
			expiresAt: string
			usedAt: string | null
			revokedAt: string | null
			createdAt: string
		}
	}
}
