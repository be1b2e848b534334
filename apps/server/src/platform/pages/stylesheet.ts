import { PALETTES, type Palette, SHAPE } from '@crime-watch/contract/theme'

const variables = (palette: Palette) =>
	Object.entries(palette)
		.map(([name, value]) => `--${name}:${value}`)
		.join(';')

/** Plain elements need no class. The few classes are named at the end. */
export function stylesheet(fontUrls: Record<number, string>): string {
	const faces = Object.entries(fontUrls).map(
		([weight, url]) =>
			`@font-face{font-family:Geist;font-weight:${weight};font-display:swap;src:url(${url})}`
	)
	return `${faces.join('\n')}
:root{color-scheme:light dark;${variables(PALETTES.light)}}
@media (prefers-color-scheme:dark){:root{${variables(PALETTES.dark)}}}
*{box-sizing:border-box}
body{margin:0;background:var(--page);color:var(--ink);font:1rem/1.55 Geist,system-ui,sans-serif;overflow-wrap:anywhere}
body>header{background:var(--bar);color:var(--onAction);font-size:1.125rem;font-weight:600}
body>header>div,main{max-width:42rem;margin:0 auto;padding:${SHAPE.gutter}px}
main{padding-block:32px 48px}
h1,h2,h3{margin:0 0 12px;font-weight:600;line-height:1.2}
h1{font-size:2rem;letter-spacing:-.02em}
h2{font-size:1.25rem}
main>h2{margin-top:32px}
hgroup>h1{margin-bottom:4px}
main>footer{margin-top:32px;padding-top:24px;border-top:1px solid var(--rule)}
p,ul,ol{margin:0 0 16px}
strong{font-weight:600}
img{max-width:100%;height:auto}
a{color:var(--link)}
:focus-visible{outline:3px solid var(--link);outline-offset:2px}
button,.button{display:flex;align-items:center;justify-content:center;width:100%;min-height:${SHAPE.control}px;margin:0 0 12px;padding:8px 24px;border:1px solid transparent;border-radius:${SHAPE.corner}px;background:var(--action);color:var(--onAction);font:inherit;font-weight:600;text-align:center;text-decoration:none;cursor:pointer}
button:active,.button:active{opacity:.85}
.button.outline{border-color:var(--line);background:none;color:var(--ink)}
@media (min-width:32rem){.button.short{width:fit-content;min-width:14rem}}
.card{margin:0 0 16px;padding:20px;border-radius:${SHAPE.cornerLarge}px;background:var(--card)}
.card>:last-child{margin-bottom:0}
.code{padding:16px 8px;border-radius:${SHAPE.corner}px;background:var(--tile);font-size:1.75rem;font-weight:600;letter-spacing:.15em;text-align:center;user-select:all}
.logo{display:block;width:auto;height:96px;margin:0 0 16px;padding:8px;background:var(--onAction);border-radius:${SHAPE.cornerLarge}px;object-fit:contain}
.quiet{color:var(--quiet)}
.typed{white-space:pre-line}
`
}
