import { type ReactNode, useContext, useState } from 'react'
import { View } from 'react-native'
import {
	KeyboardAvoidingView,
	KeyboardAwareScrollView,
	KeyboardStickyView
} from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useDesk } from '@/hooks/useDesk'
import { cn } from '@/utils/cn'

import { OfflineNotice } from './OfflineNotice'
import { PageHeader, type PageHeaderProps } from './PageHeader'
import { BarContext } from './bar/bar.context'

interface Props extends PageHeaderProps {
	/** The screen's main action. It stays in view, above the keyboard in a form. */
	footer?: ReactNode
	/** False when the content scrolls itself, as a PagedList does. */
	scroll?: boolean
	/** For grids and tables at a desk. */
	wide?: boolean
	children: ReactNode
}

const FILL = { flex: 1 }
// Leaves a field's hint or error in view above the keyboard.
const BENEATH_FIELD = 48
// A thumb wants the whole width. A pointer does not.
const BUTTONS_AT_A_DESK =
	'web:lg:[&>.button]:min-w-64 web:lg:[&>.button]:self-end'

export function Page({
	title,
	actions,
	footer,
	scroll = true,
	wide,
	children
}: Props): ReactNode {
	const { top, left, right, bottom } = useSafeAreaInsets()
	const desk = useDesk()
	const overBar = useContext(BarContext) && !desk
	const [footerHeight, setFooterHeight] = useState(0)
	const paddingBottom = overBar ? 0 : bottom
	const column = cn(
		'w-full self-center',
		wide ? 'max-w-wide' : 'max-w-column'
	)

	const foot = !!footer && (
		<View
			className='border-t border-rule bg-page'
			onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
		>
			<View
				className={cn(
					column,
					'gap-2 px-gutter py-3',
					BUTTONS_AT_A_DESK
				)}
			>
				{footer}
			</View>
		</View>
	)

	return (
		<View
			role='main'
			className='flex-1 bg-page'
			style={{
				paddingTop: top,
				paddingLeft: left,
				paddingRight: right,
				paddingBottom
			}}
		>
			<View className={column}>
				<PageHeader title={title} actions={actions} />
			</View>
			<OfflineNotice />
			{scroll ? (
				<>
					<KeyboardAwareScrollView
						tabIndex={0}
						bottomOffset={footerHeight + BENEATH_FIELD}
						keyboardShouldPersistTaps='handled'
					>
						<View
							className={cn(column, 'gap-4 px-gutter pb-6 pt-1')}
						>
							{children}
						</View>
					</KeyboardAwareScrollView>
					<KeyboardStickyView
						enabled={!overBar}
						offset={{ opened: paddingBottom }}
					>
						{foot}
					</KeyboardStickyView>
				</>
			) : (
				<KeyboardAvoidingView behavior='padding' style={FILL}>
					<View className={cn(column, 'flex-1')}>{children}</View>
					{foot}
				</KeyboardAvoidingView>
			)}
		</View>
	)
}
