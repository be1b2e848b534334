/** Keeps screens the same on every platform: only services differ. */
export const webSiblings = {
	meta: {
		type: 'problem',
		messages: {
			misplaced:
				'A platform’s own file belongs in app/services, nowhere else.'
		}
	},
	create: context => ({
		Program(node) {
			const forOnePlatform = /\.(web|native|ios|android)\.[jt]sx?$/
			if (
				forOnePlatform.test(context.filename) &&
				!context.filename.includes('/apps/mobile/app/services/')
			) {
				context.report({ node, messageId: 'misplaced' })
			}
		}
	})
}
