import { configure } from 'arktype/config';

// Hermes interprets code from `new Function` slowly, and compiling each schema would delay start-up.
configure({ jitless: true });
