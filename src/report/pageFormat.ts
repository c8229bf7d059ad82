import type { PageFormat } from '../types/printer';

const A4: PageFormat = { widthPt: 595, heightPt: 842, marginPt: 36 };
const LETTER: PageFormat = { widthPt: 612, heightPt: 792, marginPt: 36 };

export function getPageFormat(regionCode: string | null): PageFormat {
  return regionCode === 'US' || regionCode === 'CA' ? LETTER : A4;
}
