// The entry for outside code. The app and the server import single files.
export { replyTo } from './assistant/replyTo.js';
export { bleedingConcerns } from './bleeding/concerns.js';
export { findCyclePatterns } from './cycles/findCyclePatterns.js';
export { localDate } from './dates.js';
export { DEFAULT_SYMPTOMS } from './diary/symptoms.js';
export { findAmountPatterns } from './patterns/amounts/findAmountPatterns.js';
export { findPatterns } from './patterns/findPatterns.js';
export { sleepHoursFor } from './sleep/sleepHoursFor.js';
export { readDiaryFile } from './transfer/readDiaryFile.js';
export { compareAround } from './treatments/compare.js';
export { dosesDue } from './treatments/schedules.js';
export { turnsOf } from './treatments/turns.js';
