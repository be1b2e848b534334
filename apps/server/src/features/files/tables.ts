export {}

declare module '#platform/database/tables' {
	interface Tables {
		files: {
			/** The same as its attachment's, so that adding it twice adds it once. */
			id: string
			schemeId: string
			addedBy: string
			createdAt: string
		}
	}
}
