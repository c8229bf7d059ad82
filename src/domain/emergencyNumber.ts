const NUMBERS_BY_REGION: Record<string, string> = {
  AU: '000',
  CA: '911',
  CH: '144',
  FR: '15',
  GB: '999',
  NZ: '111',
  US: '911',
};

/** Falls back to 112, which mobile networks route to the local emergency service. */
export function getEmergencyNumber(regionCode: string | null): string {
  return NUMBERS_BY_REGION[regionCode ?? ''] ?? '112';
}
