import { testInterruptions } from './testing/interruptions';

testInterruptions(1);
