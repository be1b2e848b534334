/** The pale grounds, each under the text tone of the same name. */
export const WASHES = {
	quiet: 'bg-rule',
	accent: 'bg-accent-wash',
	info: 'bg-info-wash',
	success: 'bg-success-wash',
	warning: 'bg-warning-wash',
	danger: 'bg-danger-wash'
} as const

export type Wash = keyof typeof WASHES
