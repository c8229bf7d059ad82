// The drawing that the body map, the heatmap and the report share. Each view is drawn for the left
// half of the image and mirrored. Paths use absolute commands with `x,y` pairs only.
import type { PainZoneId } from './painZones';

export const HEAD_WIDTH = 200;
export const HEAD_HEIGHT = 240;
export const HEAD_VIEW_NAMES = ['front', 'back'] as const;

export type HeadViewName = (typeof HEAD_VIEW_NAMES)[number];

export interface HeadZone {
  id: PainZoneId;
  path: string;
  /** The touch target. 31 units are 44 pt when the head fills a card on a 360 pt screen. */
  bounds: { x: number; y: number; width: number; height: number };
  /** A point clear of the facial features, for a check mark or a count. */
  anchor: { x: number; y: number };
}

export interface HeadView {
  /** Filled shapes behind the zones. */
  backgroundPaths: string[];
  zones: HeadZone[];
  /** Strokes above the zones. */
  featurePaths: string[];
  /** `side` is the patient's own. */
  sideLabels: { side: 'left' | 'right'; x: number; y: number }[];
}

function mirrorPath(path: string): string {
  return path.replace(/(\d+),/g, (_match, x: string) => `${HEAD_WIDTH - Number(x)},`);
}

function createPathPair(path: string): string[] {
  return [path, mirrorPath(path)];
}

function createZonePair(
  imageLeftId: PainZoneId,
  imageRightId: PainZoneId,
  { path, bounds, anchor }: Omit<HeadZone, 'id'>,
): HeadZone[] {
  return [
    { id: imageLeftId, path, bounds, anchor },
    {
      id: imageRightId,
      path: mirrorPath(path),
      bounds: { ...bounds, x: HEAD_WIDTH - bounds.x - bounds.width },
      anchor: { ...anchor, x: HEAD_WIDTH - anchor.x },
    },
  ];
}

const EAR_PATHS = createPathPair('M33,102 C26,92 18,96 19,109 C20,122 25,140 38,140 Z');

const FRONT_VIEW: HeadView = {
  backgroundPaths: [
    'M60,176 C63,194 62,207 56,216 C46,226 28,230 14,238 L186,238 C172,230 154,226 144,216 C138,207 137,194 140,176 Z',
    ...EAR_PATHS,
  ],
  zones: [
    {
      id: 'vertex',
      path: 'M48,34 C60,18 79,10 100,10 C121,10 140,18 152,34 Q128,42 100,42 Q72,42 48,34 Z',
      bounds: { x: 48, y: 4, width: 104, height: 36 },
      anchor: { x: 100, y: 26 },
    },
    ...createZonePair('foreheadRight', 'foreheadLeft', {
      path: 'M48,34 Q72,42 100,42 L100,88 Q82,79 62,87 Q54,66 34,64 C36,53 41,43 48,34 Z',
      bounds: { x: 36, y: 40, width: 64, height: 44 },
      anchor: { x: 74, y: 61 },
    }),
    ...createZonePair('templeRight', 'templeLeft', {
      path: 'M34,64 Q54,66 62,87 C57,98 57,118 62,129 Q46,128 33,120 C31,102 30,84 34,64 Z',
      bounds: { x: 16, y: 68, width: 43, height: 58 },
      anchor: { x: 45, y: 97 },
    }),
    ...createZonePair('eyeRight', 'eyeLeft', {
      path: 'M62,87 Q82,79 100,88 L100,126 Q82,135 62,129 C57,118 57,98 62,87 Z',
      bounds: { x: 59, y: 84, width: 41, height: 45 },
      anchor: { x: 78, y: 120 },
    }),
    ...createZonePair('jawRight', 'jawLeft', {
      path: 'M33,120 Q46,128 62,129 Q82,135 100,126 L100,202 C85,202 72,194 60,183 C44,168 36,147 33,120 Z',
      bounds: { x: 32, y: 129, width: 68, height: 73 },
      anchor: { x: 65, y: 154 },
    }),
  ],
  featurePaths: [
    'M66,96 Q77,90 89,95',
    'M68,104 Q78,112 88,104',
    'M94,134 Q92,140 89,144 Q92,150 100,150',
    'M84,168 Q92,173 100,173',
  ].flatMap(createPathPair),
  sideLabels: [
    { side: 'right', x: 16, y: 44 },
    { side: 'left', x: 184, y: 44 },
  ],
};

const BACK_VIEW: HeadView = {
  backgroundPaths: EAR_PATHS,
  zones: [
    {
      id: 'vertex',
      path: 'M48,34 C60,18 79,10 100,10 C121,10 140,18 152,34 Q128,48 100,48 Q72,48 48,34 Z',
      bounds: { x: 48, y: 4, width: 104, height: 40 },
      anchor: { x: 100, y: 29 },
    },
    ...createZonePair('parietalLeft', 'parietalRight', {
      path: 'M48,34 Q72,48 100,48 L100,104 Q62,102 33,120 C31,102 30,84 34,64 C36,53 41,43 48,34 Z',
      bounds: { x: 28, y: 44, width: 72, height: 64 },
      anchor: { x: 66, y: 76 },
    }),
    ...createZonePair('occiputLeft', 'occiputRight', {
      path: 'M33,120 Q62,102 100,104 L100,172 Q78,172 58,166 C44,156 36,140 33,120 Z',
      bounds: { x: 32, y: 108, width: 68, height: 62 },
      anchor: { x: 71, y: 137 },
    }),
    ...createZonePair('neckLeft', 'neckRight', {
      path: 'M58,166 Q78,172 100,172 L100,238 L14,238 C28,230 46,226 56,216 C63,204 63,182 58,166 Z',
      bounds: { x: 24, y: 170, width: 76, height: 68 },
      anchor: { x: 80, y: 206 },
    }),
  ],
  featurePaths: [],
  sideLabels: [
    { side: 'left', x: 16, y: 44 },
    { side: 'right', x: 184, y: 44 },
  ],
};

export const HEAD_VIEWS: Record<HeadViewName, HeadView> = { front: FRONT_VIEW, back: BACK_VIEW };
