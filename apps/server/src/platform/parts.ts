interface Closable {
	close(): unknown
}

/** Closes what was opened, last first and once only. */
export class Parts {
	readonly #opened: Closable[] = []

	keep<Part extends Closable>(part: Part): Part {
		this.#opened.push(part)
		return part
	}

	/** A part that fails to close does not keep the rest open. */
	async close(): Promise<void> {
		const last = this.#opened.pop()
		if (!last) return
		try {
			await last.close()
		} finally {
			await this.close()
		}
	}
}
