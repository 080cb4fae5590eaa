import { EXPORT_COLUMNS } from '@/features/export/export-format';
import { headerKey } from '@/features/import/reading/columns';
import type { Layout } from '@/features/import/reading/layout.types';
import { STRONGLIFTS_LAYOUTS } from '@/features/import/reading/stronglifts-layouts';

const WEIGHTS = ['weight', 'weightkg', 'weightkgs', 'weightlbs', 'weightlb'];

export const OWN_LAYOUT: Layout = {
  app: 'this app',
  marks: [['appdata', 'setid']],
  names: Object.fromEntries(
    Object.entries(EXPORT_COLUMNS).map(([field, name]) => [
      field,
      [headerKey(name)]
    ])
  )
};

/** In English, German and French. */
const STRONG: Layout = {
  app: 'Strong',
  marks: [
    ['exercisename', 'setorder'],
    ['namederubung', 'reihenfolgefestlegen'],
    ['nomdelexercice', 'ordredelaserie']
  ],
  names: {
    date: ['date', 'datum'],
    session: ['workoutname', 'nomdelentrainement'],
    duration: ['duration', 'workoutduration', 'durationsec', 'dauer', 'duree'],
    exercise: ['exercisename', 'namederubung', 'nomdelexercice'],
    kind: ['setorder', 'reihenfolgefestlegen', 'ordredelaserie'],
    weight: [...WEIGHTS, 'gewicht', 'poids', 'kg', 'lb', 'lbs'],
    unit: ['weightunit', 'lbs', 'kg'],
    reps: ['reps', 'wiederh'],
    distance: ['distance', 'distancemeters', 'entfernung', 'km', 'mi'],
    seconds: ['seconds', 'sekunden', 'secondes'],
    rpe: ['rpe'],
    liftNotes: ['notes', 'notizen'],
    sessionNotes: ['workoutnotes', 'workoutnotizen', 'notesdentrainement']
  },
  escapedBreaks: true
};

const HEVY: Layout = {
  app: 'Hevy',
  marks: [['exercisetitle', 'starttime']],
  names: {
    date: ['starttime'],
    end: ['endtime'],
    session: ['title'],
    sessionNotes: ['description'],
    exercise: ['exercisetitle'],
    superset: ['supersetid'],
    liftNotes: ['exercisenotes'],
    kind: ['settype'],
    weight: WEIGHTS,
    reps: ['reps'],
    distance: ['distancekm', 'distancemiles', 'distancemeters'],
    seconds: ['durationseconds'],
    rpe: ['rpe']
  },
  escapedBreaks: true
};

const FITNOTES: Layout = {
  app: 'FitNotes',
  marks: [['category', 'distanceunit']],
  names: {
    date: ['date'],
    exercise: ['exercise'],
    weight: WEIGHTS,
    unit: ['weightunit'],
    reps: ['reps'],
    distance: ['distance'],
    seconds: ['time'],
    setNotes: ['comment', 'notes']
  },
  unquotedNames: true
};

const FITNOTES_WORKOUTS: Layout = {
  app: 'FitNotes',
  marks: [['starttime', 'iswarmup', 'categories']],
  names: {
    session: ['name'],
    date: ['starttime'],
    end: ['endtime'],
    bodyWeight: ['bodyweight'],
    exercise: ['exercise'],
    equipment: ['equipment'],
    reps: ['reps'],
    weight: WEIGHTS,
    seconds: ['time'],
    distance: ['distance'],
    isDone: ['status'],
    isWarmup: ['iswarmup'],
    rpe: ['rpe'],
    rir: ['rir'],
    setNotes: ['note']
  }
};

const FITBOD: Layout = {
  app: 'Fitbod',
  marks: [['iswarmup', 'multiplier']],
  names: {
    date: ['date'],
    exercise: ['exercise'],
    reps: ['reps'],
    weight: WEIGHTS,
    seconds: ['durations'],
    distance: ['distancem'],
    isWarmup: ['iswarmup'],
    setNotes: ['note']
  }
};

const LIFTOSAUR: Layout = {
  app: 'Liftosaur',
  marks: [['workoutdatetime', 'completedreps']],
  names: {
    date: ['workoutdatetime'],
    session: ['dayname'],
    exercise: ['exercise'],
    isWarmup: ['iswarmupset'],
    reps: ['completedreps'],
    rpe: ['completedrpe'],
    weight: ['completedweightvalue', 'weightvalue'],
    unit: ['completedweightunit', 'weightunit'],
    liftNotes: ['notes']
  },
  impliedEquipment: {
    Barbell: ['Hack Squat', 'Jump Squat', 'Lunge', 'Reverse Wrist Curl'],
    Dumbbell: [
      'Bulgarian Split Squat',
      'Chest Fly',
      'Chest Press',
      'Glute Bridge',
      'Incline Chest Press',
      'Preacher Curl',
      'Reverse Curl',
      'Reverse Fly',
      'Reverse Lunge',
      'Romanian Deadlift'
    ]
  }
};

export const LAYOUTS: readonly Layout[] = [
  OWN_LAYOUT,
  STRONG,
  HEVY,
  FITNOTES,
  FITNOTES_WORKOUTS,
  FITBOD,
  LIFTOSAUR,
  ...STRONGLIFTS_LAYOUTS
];

const words = (text: string) => text.split(' ');

/** A first guess at any other table, for the lifter to confirm. */
export const ANY_TABLE: Layout = {
  app: null,
  marks: [],
  names: {
    date: words(
      'date workoutdate workoutstart starttime datetime timestamp datum data fecha day'
    ),
    exercise: words(
      'exercise exercisename exercisetitle lift movement ubung namederubung exercice nomdelexercice ejercicio esercizio exercicio'
    ),
    reps: words(
      'reps rep repetitions wiederholungen wiederh wdh repeticiones ripetizioni ripetizionitempo'
    ),
    weight: [
      ...WEIGHTS,
      ...words('load loadkg loadlb kg lb lbs gewicht poids peso pesodistanza')
    ],
    unit: words('unit units weightunit'),
    session: words('workout workoutname session routine title name programma'),
    kind: words(
      'settype type kind setorder reihenfolgefestlegen setsetdiriscaldamentosetdidefaticamento'
    ),
    rpe: ['rpe'],
    rir: ['rir'],
    seconds: words('seconds durationseconds sekunden'),
    distance: ['distance'],
    isWarmup: words('warmup iswarmup'),
    isSkipped: words('skipped saltato'),
    setNotes: words('notes note comment comments notizen notas appunti')
  },
  timesEachSet: true
};
