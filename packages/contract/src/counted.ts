/** "1 member", "1,200 members" */
export function counted(
	count: number,
	one: string,
	many: string = `${one}s`
): string {
	return `${count.toLocaleString('en-GB')} ${count === 1 ? one : many}`
}
