/** The likelier of two look-alikes comes first. */
const COMMON_DOMAINS = [
	'gmail.com',
	'googlemail.com',
	'hotmail.com',
	'hotmail.co.uk',
	'outlook.com',
	'yahoo.com',
	'yahoo.co.uk',
	'icloud.com',
	'live.co.uk',
	'btinternet.com',
	'btconnect.com',
	'virginmedia.com',
	'talktalk.net',
	'ntlworld.com',
	'blueyonder.co.uk',
	'protonmail.com'
]

/** Real providers that are one letter from a common one. */
const LOOK_ALIKES = ['mail.com', 'email.com', 'ymail.com']

const KNOWN_SLIPS: [slip: RegExp, meant: string][] = [
	[/\.(con|cmo|ocm|vom|xom|comm|coom)$/, '.com'],
	[
		/\.(couk|co\.u|co\.ik|co\.ku|co\.ul|co\.uj|oc\.uk|com\.uk|c\.uk)$/,
		'.co.uk'
	],
	[/^gmail\.co\.uk$/, 'gmail.com']
]

/** Whether one letter is added, dropped, wrong, or swapped with the next. */
function oneSlipApart(typed: string, meant: string): boolean {
	let at = 0
	while (at < typed.length && typed[at] === meant[at]) at++
	const [left, right] = [typed.slice(at), meant.slice(at)]
	return (
		left.slice(1) === right ||
		left === right.slice(1) ||
		left.slice(1) === right.slice(1) ||
		`${left[1]}${left[0]}${left.slice(2)}` === right
	)
}

/** The address that was probably meant, if this tidied one has a likely slip in its domain. */
export function likelyMeant(address: string): string | null {
	const start = address.lastIndexOf('@') + 1
	const typed = address.slice(start)
	const mended = KNOWN_SLIPS.reduce(
		(domain, [slip, meant]) => domain.replace(slip, meant),
		typed
	)
	// A short name, such as hive.co.uk, is more often a business than a slip.
	const near = (common: string): boolean =>
		oneSlipApart(mended, common) &&
		(common.indexOf('.') > 4 ||
			common.split('.')[0] === mended.split('.')[0])
	const meant = [...COMMON_DOMAINS, ...LOOK_ALIKES].includes(mended)
		? mended
		: (COMMON_DOMAINS.find(near) ?? mended)
	return meant === typed ? null : address.slice(0, start) + meant
}

const FAULTS: [fault: RegExp, cause: string][] = [
	[/^[^@]*$/, 'it has no @'],
	[/@.*@/, 'it has more than one @'],
	[/\s/, 'it has a space in it'],
	[/,/, 'it has a comma in it'],
	[/\.\.|\.@|@\./, 'a full stop is out of place'],
	[/@[^.]*$/, 'it has no ending, such as .com or .co.uk']
]

/** What is wrong with text that was refused as an address. */
export function sayAddressFault(typed: string): string {
	if (!typed) return 'There is no email address.'
	const cause = FAULTS.find(([fault]) => fault.test(typed))?.[1]
	return `This is not an email address${cause ? `: ${cause}` : ''}.`
}
