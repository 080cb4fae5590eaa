import type { Region } from '@tools/demos/anatomy/regions';

/** Half-widths of a cross-section, `height` cm along the segment. */
type Section = readonly [
  height: number,
  outer: number,
  inner: number,
  front: number,
  back: number
];

/**
 * A muscle as drawn on a segment. It swells by `bulge` cm over about `softness` cm from its border.
 * The outline lists `angle,height` corners: 0° is the front, 90° the outside and 180° the back.
 * Its fibres fan out from a point. Later muscles cover earlier ones.
 */
export type MuscleShape = readonly [
  region: Region,
  bulge: number,
  softness: number,
  outline: string,
  fibres?: readonly [angle: number, height: number, density: number]
];

export interface SegmentShape {
  sections: readonly Section[];
  /** How far the rounded ends reach past the first and last section. */
  caps: readonly [number, number];
  /** 2 is an ellipse; more is boxier. */
  squareness: number;
  /** The muscles are given for the left half only. */
  mirrored: boolean;
  muscles: readonly MuscleShape[];
}

export type SegmentName = 'torso' | 'upperArm' | 'forearm' | 'thigh' | 'shin';

// prettier-ignore
export const SEGMENTS: Record<SegmentName, SegmentShape> = {
  torso: {
    caps: [6, 6.5],
    squareness: 2.35,
    mirrored: true,
    sections: [
      [-3, 12, 12, 6.5, 8],
      [3, 14.6, 14.6, 8.2, 9.3],
      [10, 14.2, 14.2, 8.7, 8.6],
      [18, 12.8, 12.8, 9, 7.2],
      [25, 13.2, 13.2, 9.5, 7.6],
      [33, 15, 15, 10.4, 9.2],
      [41, 16.4, 16.4, 10.6, 10.4],
      [48, 15.4, 15.4, 9.3, 10.6],
      [53, 12, 12, 6.6, 9.2]
    ],
    muscles: [
      ['obliques', 0.8, 2, '27,36 60,40 110,36 130,20 125,11 80,12 50,8 27,3', [-30, -10, 22]],
      ['obliques.upper-rib', 0.5, 1, '52,36 62,40 100,42 100,37 70,34.5'],
      ['obliques.lower-rib', 0.5, 1, '52,32 68,35 100,38 100,33.5 68,30.5'],
      ['lower-back', 1.3, 1.6, '183,5 168,6 146,13 144,26 155,42 183,44', [175, -40, 30]],
      ['lats', 1.7, 2.6, '82,48 80,38 92,27 112,17 132,13 148,20 166,29 178,36 160,46 120,47', [70, 56, 24]],
      ['upper-back.blade', 1.1, 1.6, '95,54 96,45 118,41.5 146,39.5 160,44 150,54', [80, 54, 12]],
      ['upper-back.middle', 1.3, 1.8, '190,26 175,29 160,38 146,47 140,52 190,52 190,44', [100, 54, 20]],
      ['traps', 1.3, 1.8, '190,42 172,44.5 150,48 124,51 96,53 96,60 190,60 190,50', [100, 54, 20]],
      ['abs.4', 0.8, 1.2, '-4,18.5 29,19 28,10 16,1 -4,0'],
      ['abs.3', 0.85, 0.9, '-3,18.3 31,18.8 32,25.3 -3,24.6'],
      ['abs.2', 0.85, 0.9, '-3,24.4 32,25 33,31.5 -3,30.6'],
      ['abs.1', 0.8, 0.9, '-3,30.4 33,31.2 35,39 -3,39'],
      ['chest', 2.3, 1.9, '-3,51.5 30,52.3 70,52.6 86,49 74,41 56,36.4 28,35.8 -2,37.5 -3,44', [105, 49, 22]],
      ['abductors', 0.6, 1.4, '58,-20 56,4 66,10.5 100,12 135,11.5 140,4 130,-20', [95, -14, 12]],
      ['glutes', 0.3, 1, '105,-20 108,0 128,7 155,9.5 174,7 179,0 180,-20']
    ]
  },
  upperArm: {
    caps: [5, 3.4],
    squareness: 2,
    mirrored: false,
    sections: [
      [0, 5.5, 4.8, 5.4, 5.4],
      [5, 6.1, 4.6, 5.6, 5.7],
      [12, 4.8, 4.3, 4.9, 5.7],
      [19, 4.4, 4.2, 5.3, 5.1],
      [25, 3.9, 3.9, 4.2, 4],
      [30, 3.6, 3.7, 3.3, 3.4]
    ],
    muscles: [
      ['biceps.brachialis', 0.5, 1, '50,12 110,12 112,22 80,29 45,27'],
      ['triceps.long', 1.2, 1.8, '172,2 270,2 275,18 250,28 200,26 175,20', [200, 50, 14]],
      ['triceps.lateral', 1.1, 1.4, '105,6 180,4 182,17 160,23 125,25 100,17', [170, 50, 14]],
      ['biceps', 1.4, 1.9, '-80,4 50,4 66,16 48,25 0,29.5 -50,26 -82,17', [0, 55, 14]],
      ['front-delts', 1.3, 1.6, '-85,-9 48,-9 52,6 78,15.5 40,12.5 -20,8 -80,3', [85, 24, 12]],
      ['rear-delts', 1.3, 1.6, '128,-9 255,-9 245,2 190,6.5 135,11.5 100,15 126,5', [90, 24, 12]],
      ['side-delts', 1.5, 1.8, '22,-12 145,-12 142,4 114,13 88,18.5 58,13 26,4', [88, 28, 16]]
    ]
  },
  forearm: {
    caps: [3.5, 1.5],
    squareness: 2,
    mirrored: false,
    sections: [
      [0, 3.6, 3.7, 3.5, 3.5],
      [6, 4.1, 4.2, 4.7, 4.2],
      [13, 3.3, 3.4, 4, 3.7],
      [21, 2.1, 2.1, 2.8, 2.6],
      [26, 1.9, 1.9, 2.7, 2.6]
    ],
    muscles: [
      ['forearms.flexors', 0.7, 1.5, '190,0 320,0 325,12 290,25 240,25 195,14', [270, 45, 12]],
      ['forearms.extensors', 0.6, 1.2, '60,0 165,2 165,14 120,25 80,25 55,12', [100, 45, 12]],
      ['forearms.brachioradialis', 0.8, 1.3, '-35,-4 75,-4 62,10 20,23 -5,23 -38,9', [10, 45, 12]]
    ]
  },
  thigh: {
    caps: [7, 4.6],
    squareness: 2,
    mirrored: false,
    sections: [
      [0, 7.2, 7, 7.4, 7.6],
      [8, 8.2, 7.9, 8.5, 8.2],
      [17, 8.4, 7.5, 8.8, 8.1],
      [27, 7.4, 6.3, 7.7, 7],
      [36, 5.5, 5.6, 5.8, 5.4],
      [43, 4.6, 4.8, 4.9, 4.4]
    ],
    muscles: [
      ['adductors', 0.7, 2, '220,-6 360,-6 335,14 290,31 255,33 228,18', [280, 60, 20]],
      ['hamstrings.outer', 1.1, 1.8, '96,0 188,-2 184,28 160,38 128,42 100,28', [150, 70, 24]],
      ['hamstrings.inner', 1.1, 1.8, '178,0 240,0 250,26 245,42 205,38 178,28', [210, 70, 24]],
      ['quads.outer', 1.3, 2, '15,-6 90,-4 116,8 108,29 70,38.5 30,38 12,28', [10, 58, 22]],
      ['quads.inner', 1.6, 1.8, '-28,15 0,24 -4,36 -28,41.5 -68,39 -76,31 -52,22', [5, 54, 16]],
      ['quads.rectus', 1.4, 1.8, '-8,-3 38,-3 46,14 30,28 8,37 -14,29 -36,12', [8, 66, 26]],
      ['abductors', 0.5, 1.2, '42,-20 46,-1 66,8 88,11 112,4 135,-20', [88, 24, 12]],
      ['glutes', 0.4, 1, '112,-20 106,0 116,8 170,8 245,5 262,-20']
    ]
  },
  shin: {
    caps: [4.7, 2],
    squareness: 2,
    mirrored: false,
    sections: [
      [0, 4.6, 4.8, 4.9, 4.4],
      [6, 4.5, 4.4, 4.1, 5],
      [14, 5.4, 5.1, 4, 6.5],
      [23, 4.4, 4.2, 3.6, 5.2],
      [33, 2.8, 2.8, 2.9, 3.1],
      [42, 2.8, 2.8, 3.2, 3.2]
    ],
    muscles: [
      ['skin.tibialis', 0.5, 1.2, '5,6 62,5 68,20 35,36 8,36'],
      ['calves.soleus', 0.4, 1.2, '80,10 285,10 280,26 225,36 180,27 135,36 88,26'],
      ['calves.outer', 1.2, 1.6, '105,1 182,1 183,19 150,23 110,20 92,11', [175, 50, 16]],
      ['calves.inner', 1.4, 1.6, '178,1 255,1 288,13 262,23.5 215,25 178,20', [185, 50, 16]]
    ]
  }
};
