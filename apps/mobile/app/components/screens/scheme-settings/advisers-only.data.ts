export const ADVISERS_ONLY = {
	label: 'Authorities are advisers only',
	hint: 'Police and council members take part, but neither vote nor approve gallery entries.',
	why: 'Many pub watches keep bans as the licensees’ own decision, with the police only advising. A ban that a public body helps to decide may be open to judicial review.'
} as const
