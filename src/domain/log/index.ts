export {type LogAnalysis, analyzeLog} from './analyzeLog';
export {decodeLog} from './decodeLog';
export {downsampleExtremes, splitIntoBuckets} from './downsample';
export type {Finding} from './finding';
export type {LogRow} from './logRow';
export {DAY_MS, type NightSummary} from './nights';
export {parseLog} from './parseLog';
