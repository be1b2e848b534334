/** A first draft for a Coordinator to adapt. */
export function starterRules(schemeName: string): string {
	return [
		`${schemeName} shares information to prevent crime and anti-social behaviour at its members’ premises. As a member I agree that:`,
		'1. I will use what I see here only to keep my premises, staff and customers safe.',
		'2. I will not copy, photograph, print or pass on anyone’s picture or details, or put them where the public could see them.',
		'3. I will keep my password and PIN to myself, and lock the app before anyone else uses my phone.',
		'4. I will report only what I believe to be true, stick to the facts, and correct my mistakes.',
		'5. I will treat people fairly, and never report or refuse anyone because of their race, religion, sex, sexuality, age or disability.',
		'6. I will not put myself or others at risk. In an emergency I will call 999. A report here is not a report to the police.',
		'7. I will tell a Coordinator at once if my phone is lost, if information may have leaked, or if I or any of my staff leave.',
		'8. If someone asks what the scheme holds about them, I will pass the request to a Coordinator that day.',
		'9. My use of the scheme is logged, and my access may be suspended or ended if I break these rules.'
	].join('\n\n')
}
