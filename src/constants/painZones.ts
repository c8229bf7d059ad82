/** Sides are the patient's own. */
export const PAIN_ZONE_IDS = [
  'foreheadLeft',
  'foreheadRight',
  'templeLeft',
  'templeRight',
  'eyeLeft',
  'eyeRight',
  'jawLeft',
  'jawRight',
  'parietalLeft',
  'parietalRight',
  'occiputLeft',
  'occiputRight',
  'neckLeft',
  'neckRight',
  'vertex',
] as const;

export type PainZoneId = (typeof PAIN_ZONE_IDS)[number];
