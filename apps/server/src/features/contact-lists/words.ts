import { type ColumnUse, columnUse } from '@crime-watch/contract/contact-lists'
import { fold } from '@crime-watch/contract/fold'
import { ROLES, type Role } from '@crime-watch/contract/roles'

export interface Heading {
	use: ColumnUse
	/** The job in a heading such as "Manager" or "DPS email", or else empty. */
	whose: string
	/** A lone word that could head something else, such as "Name" or "Contact". */
	vague: boolean
}

// A form's answers are headed by its questions.
const QUESTION = /^(what(is|s)|please(enter|give|provide))?(your|the)?/
const JOB =
	/(manager|owner|landlord|landlady|licensee|proprietor|keyholder|dps)s?/g

const HEADINGS: Record<ColumnUse, RegExp> = {
	email: /^(contact|work|business|primary|main|member)?e?mails?(address(es)?)?1?(value)?$/,
	name: /^((full|contact|display|member|staff)?names?(of)?|(main)?contact|contactperson|person)$/,
	firstName: /^((first|given|christian)name|forenames?|first)$/,
	lastName: /^((last|family|second)name|surname|last)$/,
	role: /^(scheme|member|user)?roles?$/,
	premises:
		/^(nameof(your|the)?)?(premises?|venue|business|company|organi[sz]ation1?|shop|store|pub|hotel|site|trading(as)?|establishment){1,2}(name)?$/
}

const ROLE_WORDS: Record<Role, RegExp> = {
	coordinator: /^(scheme)?coordinators?$/,
	authority: /^((local)?authority|police(officer)?|pcso|council)$/,
	member: /^members?$/
}

const TRADE_WORDS =
	/^the |&|\b(and|ltd|limited|plc|co|inn|arms|tavern|bar|club|hotel|lodge|house|cafe|coffee|restaurant|bakery|pharmacy|shop|stores?|market|garage|news|books)\b/

function key(text: string): string {
	return fold(text.slice(0, 80)).replace(/[^a-z0-9]/g, '')
}

export function readHeading(text: string): Heading | undefined {
	if (text.includes('@')) return undefined
	const words = key(text.slice(0, 80).replace(/\(.*\)/, ''))
	const whose = [...words.matchAll(JOB)][0]?.[1] ?? ''
	const word = words.replace(QUESTION, '').replace(JOB, '')
	const use =
		whose && !word
			? 'name'
			: columnUse.options.find(one => HEADINGS[one].test(word))
	// "Store manager" is a person, not a store.
	if (whose && use === 'premises') return { use: 'name', whose, vague: false }
	return use && { use, whose, vague: /^(names?|contact)$/.test(word) }
}

export function roleOfWord(text: string): Role | undefined {
	const word = key(text)
	return ROLES.find(role => ROLE_WORDS[role].test(word))
}

export function soundsLikePremises(text: string): boolean {
	return TRADE_WORDS.test(fold(text.slice(0, 80)))
}

/** What people type in place of leaving a cell empty. */
export function isPlaceholder(cell: string): boolean {
	return /^(n\/a|none|unknown|tb[ac]|[-–—?:]+)$/i.test(cell)
}
