declare module 'saxen' {
	export class Parser {
		on(
			event: 'openTag',
			listener: (
				name: string,
				attributes: () => Record<string, string>,
				decodeEntities: (text: string) => string
			) => void
		): this
		on(
			event: 'text',
			listener: (
				text: string,
				decodeEntities: (text: string) => string
			) => void
		): this
		parse(xml: string): void
	}
}
