import { z } from 'zod'

import { instant, line } from './fields.ts'
import { type Badge, badge, displayName } from './people.ts'
import { route } from './route.ts'

export const BADGE_LIMITS = { proofDays: 180, warningDays: 14 } as const

const POLICE = /(^|\.)police\.uk$/
const COUNCIL = /(^|\.)(gov\.uk|gov\.wales|llyw\.cymru|gov\.scot)$/
const LOOKS_OFFICIAL = /(^|[.-])(g[o0]v|llyw|xn-)[.-]|\.gov$/
// Tried without the dots and hyphens, which can split a word or join two.
const SOUNDS_OFFICIAL =
	/p[o0][l1i]{1,3}ce|p[o0]l[i1]se|heddlu|c[o0]nstabulary|c[o0]unc[i1l]{2}|cyng[o0]r|llyw(cymru|odraeth)|g[o0]v((co|org)?uk|wales|scot)/
// Anyone can have a mailbox with these, so one says nothing of an employer.
const OPEN_TO_ALL =
	/^(aol|blueyonder|btinternet|btopenworld|duck|fastmail|gmail|gmx|googlemail|hey|hotmail|icloud|live|mac|mail|mailinator|me|msn|ntlworld|outlook|pm|proton|protonmail|rocketmail|sky|talktalk|tiscali|tuta|tutanota|virgin|virginmedia|yahoo|yandex|ymail|zoho|zohomail)\.(co\.)?[a-z]+$/

export function domainOf(address: string): string {
	return address.slice(address.lastIndexOf('@') + 1).toLowerCase()
}

/** The badge that a mailbox at this domain can earn. A business's also needs a business to belong to. */
export function badgeKindFor(domain: string): Badge['kind'] | null {
	if (POLICE.test(domain)) return 'police'
	if (COUNCIL.test(domain)) return 'council'
	return LOOKS_OFFICIAL.test(domain) ||
		SOUNDS_OFFICIAL.test(domain.replace(/[.-]/g, '')) ||
		OPEN_TO_ALL.test(domain)
		? null
		: 'business'
}

function detail(most: number): z.ZodString {
	return line(most).refine(
		text => text === '' || displayName.safeParse(text).success,
		'Leave out ticks, emoji and other symbols.'
	)
}

/** An officer's own words, which the badge does not vouch for. */
export const officerDetails = z.object({
	rank: detail(40),
	collarNumber: detail(12),
	team: detail(80)
})
export type OfficerDetails = z.infer<typeof officerDetails>

export function sayOfficer({
	rank,
	collarNumber,
	team
}: OfficerDetails): string {
	return [`${rank} ${collarNumber}`.trim(), team].filter(Boolean).join(', ')
}

const myBadge = z.object({
	badge: badge.nullable(),
	/** When the last proof runs out, or ran out. */
	expiresAt: instant.nullable(),
	officer: officerDetails.nullable()
})
export type MyBadge = z.infer<typeof myBadge>

export const getMyBadge = route({
	method: 'GET',
	path: '/me/badge',
	summary: 'The caller’s badge, and when it needs fresh proof',
	access: 'user',
	topics: ['me'],
	reply: myBadge
})

export const setOfficerDetails = route({
	method: 'PUT',
	path: '/me/badge/officer',
	summary: 'Give a rank, collar number and team, with a police badge',
	access: 'user',
	logs: true,
	topics: ['me'],
	body: officerDetails
})
