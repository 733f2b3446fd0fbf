import { z } from 'zod';

// By default zod generates a parser for each object shape. Hermes has no JIT to speed that code
// up, and compiling it at run time costs over a millisecond per shape.
z.config({ jitless: true });
