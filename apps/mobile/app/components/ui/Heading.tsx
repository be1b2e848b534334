import type { ReactNode } from 'react'

import { type StyledTextProps, Text } from './Text'

const VARIANTS = { 1: 'title', 2: 'heading', 3: 'strong' } as const

interface Props extends StyledTextProps {
	/** The page frame draws level 1. */
	level?: keyof typeof VARIANTS
}

export function Heading({ level = 2, ...rest }: Props): ReactNode {
	return (
		<Text
			role='heading'
			aria-level={level}
			variant={VARIANTS[level]}
			{...rest}
		/>
	)
}
