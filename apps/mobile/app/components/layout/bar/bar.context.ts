import { createContext } from 'react'

/** Whether the bottom bar lies beneath this screen on a phone. */
export const BarContext = createContext(false)
