// Screens load by import(), which Metro provides and Jest's CommonJS does not.
module.exports = ({ template }) => ({
	visitor: {
		CallExpression(call) {
			if (call.node.callee.type !== 'Import') return
			const [name] = call.node.arguments
			call.replaceWith(
				template.expression
					.ast`Promise.resolve().then(() => require(${name}))`
			)
		}
	}
})
