import type { Point } from '../../src/domain/geometry';
import type { Site } from '../../src/domain/location/position';
import type { MarkupColor, MarkupShape } from '../../src/domain/photos/markup';
import { buildMarkupPath, type MarkupTool } from '../../src/domain/photos/markupPaths';
import type { PhotoTag } from '../../src/domain/photos/photo';
import { DEFAULT_COORDINATES, type SceneName } from '../standIns/deviceState';

interface SamplePhoto {
  scene: SceneName;
  tag: PhotoTag;
  daysAgo: number;
  note?: string;
  /** The scene of an earlier Before photo in the same folder. */
  pairedScene?: SceneName;
  markup?: MarkupShape[];
}

export interface SampleFolder {
  name: string;
  site?: Site;
  photos: SamplePhoto[];
  subfolders?: SampleFolder[];
}

function buildShape(tool: MarkupTool, color: MarkupColor, start: Point, end: Point): MarkupShape {
  return { color, path: buildMarkupPath(tool, [start, end]) };
}

/** Oldest first. The device's default position is at the last job's site. */
export const SAMPLE_JOBS: SampleFolder[] = [
  {
    name: 'Mill Lane fence',
    site: { lat: 51.45579, lng: -2.58455, radiusM: 80 },
    photos: [
      {
        scene: 'fence-before',
        tag: 'before',
        daysAgo: 24,
        note: 'Three posts rotten at the base.',
      },
      { scene: 'fence-after', tag: 'after', daysAgo: 22, pairedScene: 'fence-before' },
    ],
  },
  {
    name: 'Harbour View Flat 3',
    site: { lat: 51.44862, lng: -2.60511, radiusM: 100 },
    photos: [
      { scene: 'room-before', tag: 'before', daysAgo: 12, note: 'Damp patch beside the window.' },
      { scene: 'room-after', tag: 'after', daysAgo: 5, pairedScene: 'room-before' },
    ],
    subfolders: [
      {
        name: 'Bathroom',
        photos: [
          { scene: 'bathroom-before', tag: 'before', daysAgo: 12 },
          { scene: 'bathroom-after', tag: 'after', daysAgo: 3, pairedScene: 'bathroom-before' },
        ],
      },
    ],
  },
  {
    name: '14 Alder Road – deck',
    site: { lat: 51.47208, lng: -2.56143, radiusM: 150 },
    photos: [
      { scene: 'deck-before', tag: 'before', daysAgo: 6 },
      {
        scene: 'deck-after',
        tag: 'after',
        daysAgo: 1,
        note: 'Sanded, with two coats of oil.',
        pairedScene: 'deck-before',
      },
    ],
  },
  {
    name: 'Kitchen Refit',
    site: { ...DEFAULT_COORDINATES, radiusM: 150 },
    photos: [
      { scene: 'fence-before', tag: 'none', daysAgo: 4, note: 'Side fence as found on arrival.' },
      { scene: 'deck-before', tag: 'none', daysAgo: 4 },
      { scene: 'room-before', tag: 'before', daysAgo: 4 },
      {
        scene: 'pipes-before',
        tag: 'before',
        daysAgo: 4,
        note: 'Both gate valves seized.',
        markup: [
          buildShape('ellipse', 'yellow', { x: 80, y: 400 }, { x: 260, y: 560 }),
          buildShape('arrow', 'red', { x: 600, y: 560 }, { x: 400, y: 700 }),
        ],
      },
      { scene: 'kitchen-before', tag: 'before', daysAgo: 4 },
      { scene: 'room-after', tag: 'after', daysAgo: 0 },
      {
        scene: 'pipes-after',
        tag: 'after',
        daysAgo: 0,
        note: 'New lever valves fitted and pressure tested.',
        pairedScene: 'pipes-before',
      },
      { scene: 'kitchen-after', tag: 'after', daysAgo: 0 },
    ],
    subfolders: [
      { name: 'Tiling', photos: [{ scene: 'bathroom-before', tag: 'before', daysAgo: 4 }] },
      {
        name: 'Plumbing',
        photos: [
          { scene: 'pipes-before', tag: 'before', daysAgo: 4 },
          { scene: 'pipes-after', tag: 'after', daysAgo: 2, pairedScene: 'pipes-before' },
        ],
      },
    ],
  },
];
