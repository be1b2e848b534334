/** One of the things that a tab bar, chip row, select or tick-list offers. */
export interface Option<Value extends string = string> {
	value: Value
	label: string
	hint?: string
	count?: number
	/** Turns the option off, and says why. */
	whyNot?: string | null
}
