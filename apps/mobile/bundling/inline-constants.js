// Sentry uses a few strings from this 300 kB catalogue.
const CATALOGUE = '@sentry/conventions/attributes'

/** A Babel plugin that turns each import from the catalogue into its value. */
module.exports = ({ types }) => ({
	visitor: {
		ImportDeclaration(path) {
			if (path.node.source.value !== CATALOGUE) return
			const values = require(CATALOGUE)
			for (const { imported, local } of path.node.specifiers) {
				const { referencePaths } = path.scope.getBinding(local.name)
				for (const reference of referencePaths)
					reference.replaceWith(
						types.valueToNode(values[imported.name])
					)
			}
			path.remove()
		}
	}
})
