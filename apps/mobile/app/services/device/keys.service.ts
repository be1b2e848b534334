type KeyListener = (key: string) => void

/** A phone types its PIN on the pad that the app draws. */
export const watchKeys: (listener: KeyListener) => () => void = () => () => {}
