import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import type { Glyph } from '@/types/icon.types'

import { Card } from '../Card'
import { Icon } from '../Icon'
import { Text } from '../Text'
import { toast } from '../toast'
import { Sheet } from './Sheet'

export interface Action {
	label: string
	icon: Glyph
	/** Runs once the card has closed. A failure is toasted. */
	onPress: () => unknown
	destructive?: boolean
	/** Turns the action off, and says why. */
	whyNot?: string | null
}

/** An entry may be false, so that `allowed && { … }` reads well. */
export type Actions = readonly (Action | false | null | undefined)[]

export function offered(actions: Actions = []): Action[] {
	return actions.filter(action => !!action)
}

interface Props {
	title: string
	actions: Actions
	onClose: () => void
}

export function ActionCard({ title, actions, onClose }: Props): ReactNode {
	async function run(action: Action): Promise<void> {
		onClose()
		try {
			await action.onPress()
		} catch (error) {
			toast.error(error)
		}
	}

	return (
		<Sheet title={title} onClose={onClose}>
			<Card rows>
				{offered(actions).map(action => {
					const tone = action.whyNot
						? 'quiet'
						: action.destructive
							? 'danger'
							: 'ink'
					return (
						<Pressable
							key={action.label}
							role='button'
							disabled={!!action.whyNot}
							onPress={() => run(action)}
							className='min-h-14 flex-row items-center gap-3 px-gutter py-3 hover:bg-ink/5 active:bg-ink/10'
						>
							<Icon icon={action.icon} tone={tone} />
							<View className='flex-1'>
								<Text tone={tone} className='font-medium'>
									{action.label}
								</Text>
								{!!action.whyNot && (
									<Text variant='small' tone='quiet'>
										{action.whyNot}
									</Text>
								)}
							</View>
						</Pressable>
					)
				})}
			</Card>
		</Sheet>
	)
}
