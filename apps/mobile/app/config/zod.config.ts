import { z } from 'zod'

// The web build's content security policy forbids eval. Zod reads this as each
// schema is made, so it has to run before the contract loads.
z.config({ jitless: true })
