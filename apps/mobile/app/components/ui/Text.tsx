import { type VariantProps, cva } from 'class-variance-authority'
import type { ReactNode } from 'react'
import { Text as NativeText, type TextProps } from 'react-native'

import { cn } from '@/utils/cn'

const textStyle = cva('', {
	variants: {
		variant: {
			display: 'font-bold text-3xl tracking-tight',
			title: 'font-bold text-2xl tracking-tight',
			heading: 'font-semibold text-lg',
			strong: 'font-semibold text-base',
			body: 'font-normal text-base',
			label: 'font-medium text-sm',
			small: 'font-normal text-sm',
			caption: 'font-medium text-xs'
		},
		tone: {
			ink: 'text-ink',
			quiet: 'text-quiet',
			link: 'text-link',
			accent: 'text-accent',
			danger: 'text-danger',
			success: 'text-success',
			warning: 'text-warning',
			info: 'text-info',
			onAction: 'text-on-action',
			onAlarm: 'text-on-alarm',
			onBar: 'text-on-bar',
			highlight: 'text-highlight'
		}
	},
	defaultVariants: { variant: 'body', tone: 'ink' }
})

export type Tone = NonNullable<VariantProps<typeof textStyle>['tone']>
export type StyledTextProps = TextProps & VariantProps<typeof textStyle>

export function Text({
	variant,
	tone,
	className,
	...rest
}: StyledTextProps): ReactNode {
	return (
		<NativeText
			className={cn(textStyle({ variant, tone }), className)}
			{...rest}
		/>
	)
}
