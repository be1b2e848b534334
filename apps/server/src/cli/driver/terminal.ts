const PATIENCE_MS = 60_000

/** Keeps what a server prints, which on a private one includes emailed codes. */
export interface Terminal {
	lines: string[]
	print: (line: string) => void
	/** The latest line that matches, waiting for one if there is none yet. */
	find(matches: (line: string) => boolean): Promise<string>
	/** The code in the latest email to this address that has one. */
	codeFor(address: string): Promise<string>
}

export function createTerminal(): Terminal {
	const lines: string[] = []
	const listeners = new Set<(line: string) => void>()

	function find(matches: (line: string) => boolean): Promise<string> {
		const found = lines.findLast(matches)
		if (found) return Promise.resolve(found)
		return new Promise((resolve, reject) => {
			const timer = setTimeout(() => {
				listeners.delete(listener)
				const tail = lines.slice(-10).join('\n')
				reject(
					new Error(
						`The server did not print the line. It ended:\n${tail}`
					)
				)
			}, PATIENCE_MS).unref()
			function listener(line: string): void {
				if (!matches(line)) return
				clearTimeout(timer)
				listeners.delete(listener)
				resolve(line)
			}
			listeners.add(listener)
		})
	}

	return {
		lines,
		find,
		print(line) {
			lines.push(line)
			for (const listener of listeners) listener(line)
		},
		async codeFor(address) {
			const line = await find(
				text =>
					text.startsWith(`Email to ${address}:`) &&
					text.includes(' | code ')
			)
			return line.replace(/.* \| code ([^|]+).*/, '$1').trim()
		}
	}
}
