import { type ColumnUse, columnUse } from '@crime-watch/contract/contact-lists'
import { fold } from '@crime-watch/contract/fold'
import { ROLES, type Role } from '@crime-watch/contract/roles'

const HEADINGS: Record<ColumnUse, RegExp> = {
	email: /^(your|contact|work|business|primary|main|member|manager)?e?mails?(address(es)?)?1?(value)?$/,
	name: /^((your|full|contact|display|member|manager|staff)?names?|contact|contactperson|person|licensee|dps)$/,
	firstName: /^((first|given|christian)name|forenames?|first)$/,
	lastName: /^((last|family|second)name|surname|last)$/,
	role: /^(scheme|member|user)?roles?$/,
	premises:
		/^(nameof)?(premises?|venue|business|company|organi[sz]ation1?|shop|store|pub|hotel|site|trading|establishment)(name)?$/
}

const ROLE_WORDS: Record<Role, RegExp> = {
	coordinator: /^(scheme)?coordinators?$/,
	authority: /^((local)?authority|police(officer)?|pcso|council)$/,
	member: /^members?$/
}

function key(text: string): string {
	return fold(text.slice(0, 80)).replace(/[^a-z0-9]/g, '')
}

export function useOfHeading(heading: string): ColumnUse | null {
	if (heading.includes('@')) return null
	const word = key(heading.slice(0, 80).replace(/\(.*\)/, ''))
	return columnUse.options.find(use => HEADINGS[use].test(word)) ?? null
}

export function roleOfWord(text: string): Role | undefined {
	const word = key(text)
	return ROLES.find(role => ROLE_WORDS[role].test(word))
}
