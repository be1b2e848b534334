import { z } from 'zod'

import { counted } from './counted.ts'
import { deskFilters } from './desk.ts'
import { id } from './fields.ts'
import { incidentCategory } from './incidents.ts'
import { sayDay, sayMonth } from './london.ts'
import { MONTHS_SHOWN } from './reports.ts'
import { route } from './route.ts'

export const AREA_LIMITS = {
	months: 36,
	/** A scheme is quiet after this many whole months with no activity. */
	quietMonths: 2
} as const

export interface Period {
	from: string
	to: string
}

function monthNumber(dayOrMonth: string): number {
	return Number(dayOrMonth.slice(0, 4)) * 12 + Number(dayOrMonth.slice(5, 7))
}

/** The month, as 2027-03, that is so many after this day's. */
export function monthAfter(dayOrMonth: string, months: number): string {
	const moved = new Date(dayOrMonth.slice(0, 7))
	moved.setUTCMonth(moved.getUTCMonth() + months)
	return moved.toISOString().slice(0, 7)
}

/** Each month that the period touches, earliest first. */
export function monthsOf({ from, to }: Period): string[] {
	const length = monthNumber(to) - monthNumber(from) + 1
	return Array.from({ length }, (_, at) => monthAfter(from, at))
}

/** Left open, a period ends today and touches twelve months. */
export function periodOf(
	{ from, to }: Partial<Period>,
	today: string,
	months: number = MONTHS_SHOWN
): Period {
	const last = to && to < today ? to : today
	return { from: from ?? `${monthAfter(last, 1 - months)}-01`, to: last }
}

export function whyNotPeriod({ from, to }: Period): string | null {
	if (from > to) return 'The first day cannot be after the last, or today.'
	return monthNumber(to) - monthNumber(from) >= AREA_LIMITS.months
		? `A report covers no more than ${AREA_LIMITS.months} months.`
		: null
}

const areaChoice = deskFilters.pick({
	schemeIds: true,
	from: true,
	to: true,
	ours: true
})
export type AreaChoice = z.infer<typeof areaChoice>

const incidentFigures = z.object({
	incidents: z.number(),
	/** In the order of the report’s `months`. */
	byMonth: z.array(z.number()),
	byCategory: z.record(incidentCategory, z.number())
})
export type IncidentFigures = z.infer<typeof incidentFigures>

const figures = incidentFigures.extend({
	/** In force today, whatever the dates. */
	activeBans: z.number(),
	members: z.number(),
	/** Null where the viewer may not read the scheme’s reports. */
	membersActive: z.number().nullable()
})

const schemeFigures = figures.extend({
	schemeId: id,
	name: z.string(),
	town: z.string(),
	/** These two are null with `membersActive`. */
	lastActiveMonth: z.string().nullable(),
	quiet: z.boolean().nullable()
})
export type SchemeFigures = z.infer<typeof schemeFigures>

const premisesFigures = incidentFigures.extend({
	premisesId: id,
	schemeId: id,
	name: z.string(),
	town: z.string()
})
export type PremisesFigures = z.infer<typeof premisesFigures>

const areaReport = z.object({
	from: z.string(),
	to: z.string(),
	months: z.array(z.string()),
	totals: figures,
	/** Most incidents first. */
	schemes: z.array(schemeFigures),
	/** Null unless the report is on the viewer’s own premises. */
	premises: z.array(premisesFigures).nullable()
})
export type AreaReport = z.infer<typeof areaReport>

export const getAreaReport = route({
	method: 'GET',
	path: '/me/area-report',
	summary: 'Incidents, bans and activity over the caller’s schemes',
	access: 'user',
	topics: ['incidents', 'gallery', 'members', 'organisations'],
	query: areaChoice,
	reply: areaReport
})

export const exportAreaReport = route({
	method: 'GET',
	path: '/me/area-report.csv',
	summary: 'The area report as a spreadsheet, with a row for each scheme',
	access: 'user',
	logs: true,
	topics: [],
	query: areaChoice,
	reply: 'text/csv'
})

export const printAreaReport = route({
	method: 'GET',
	path: '/me/area-report.pdf',
	summary: 'The area report on one page, naming no person',
	access: 'user',
	logs: true,
	topics: [],
	query: areaChoice,
	reply: 'application/pdf'
})

export const QUIET_MEANS = `Nothing from its own members for ${AREA_LIMITS.quietMonths} whole months or more.`

export function sayPeriod({ from, to }: Period): string {
	return `${sayDay(from)} to ${sayDay(to)}`
}

/** "12 schemes", or "3 premises in 2 schemes" */
export function sayCovered({ schemes, premises }: AreaReport): string {
	const within = counted(schemes.length, 'scheme')
	return premises
		? `${counted(premises.length, 'premises', 'premises')} in ${within}`
		: within
}

export function sayLastActive({ lastActiveMonth }: SchemeFigures): string {
	return lastActiveMonth
		? `Last active in ${sayMonth(lastActiveMonth)}`
		: 'No activity on record'
}

/** The longest silence first. */
export function quietSchemes({ schemes }: AreaReport): SchemeFigures[] {
	return schemes
		.filter(scheme => scheme.quiet)
		.sort((a, b) =>
			(a.lastActiveMonth ?? '').localeCompare(b.lastActiveMonth ?? '')
		)
}

/** Null when every scheme's activity is counted. */
export function sayUnmeasured({ schemes }: AreaReport): string | null {
	const { length } = schemes.filter(scheme => scheme.quiet === null)
	return length > 0
		? `Members active and quiet schemes leave out ${counted(length, 'scheme')}, where only a Coordinator or an Authority can see activity.`
		: null
}

export interface Headline {
	label: string
	value: string
	note: string
}

/** The figures that lead the report, on the screen and on paper. */
export function headlines(report: AreaReport): Headline[] {
	const { totals, schemes, premises } = report
	const say = (count: number): string => count.toLocaleString('en-GB')
	const measured = schemes.filter(scheme => scheme.quiet !== null)
	const among = measured.reduce((sum, { members }) => sum + members, 0)
	const always = [
		{
			label: 'Incidents',
			value: say(totals.incidents),
			note: premises ? 'at our premises' : 'in these dates'
		},
		{
			label: 'Active bans',
			value: say(totals.activeBans),
			note: premises ? 'in these schemes today' : 'in force today'
		}
	]
	if (totals.membersActive === null)
		return [
			...always,
			{
				label: 'Members',
				value: say(totals.members),
				note: 'in these schemes today'
			}
		]
	return [
		...always,
		{
			label: 'Members active',
			value: say(totals.membersActive),
			note: `of ${counted(among, 'member')}`
		},
		{
			label: 'Quiet schemes',
			value: say(quietSchemes(report).length),
			note: `of ${counted(measured.length, 'scheme')}`
		}
	]
}

export interface Place {
	label: string
	value: number
}

/** Incidents by place, with any past `most` bars added up in the last. */
export function busiest(
	places: readonly (SchemeFigures | PremisesFigures)[],
	most: number = Infinity
): Place[] {
	const bars = places.map(({ name, town, incidents }) => ({
		label: name.includes(town) ? name : `${name}, ${town}`,
		value: incidents
	}))
	if (bars.length <= most) return bars
	const rest = bars.splice(most - 1)
	const value = rest.reduce((sum, bar) => sum + bar.value, 0)
	return [...bars, { label: counted(rest.length, 'other'), value }]
}
