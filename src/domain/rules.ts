// The rules that the app and the server share have one implementation.
export * from '../../server/src/rules/dailyStatus.ts';
export * from '../../server/src/rules/durations.ts';
export * from '../../server/src/rules/limits.ts';
export * from '../../server/src/rules/localTime.ts';
export * from '../../server/src/rules/normalization.ts';
export * from '../../server/src/rules/visit.ts';
