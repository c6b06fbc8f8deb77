import { z } from 'zod';

// zod otherwise compiles parsers with `new Function`, which the web apps' content security policy forbids.
// A schema reads this option when it is built, so each entry point imports this module before any other of ours.
z.config({ jitless: true });
