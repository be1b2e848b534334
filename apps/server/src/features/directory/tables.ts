export {}

declare module '#platform/database/tables' {
	interface Tables {
		/** The verified schemes that have chosen to be in the directory. */
		listings: { schemeId: string }
	}
}
