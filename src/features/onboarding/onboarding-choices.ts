import type { Settings } from '@/features/settings/settings.store';

interface Choice {
  title: string;
  description: string;
}

export const GOAL_CHOICES: Record<Settings['goal'], Choice> = {
  strength: {
    title: 'Get stronger',
    description: 'Heavier weights for fewer reps'
  },
  hypertrophy: {
    title: 'Build muscle',
    description: 'Moderate weights, more sets and reps'
  },
  general: {
    title: 'General fitness',
    description: 'Some of each, in shorter sessions'
  }
};

export const EXPERIENCE_CHOICES: Record<Settings['experience'], Choice> = {
  beginner: {
    title: 'Beginner',
    description: 'New to lifting, or back after a long time'
  },
  intermediate: {
    title: 'Intermediate',
    description: 'Six months to two years of steady training'
  },
  advanced: {
    title: 'Advanced',
    description: 'Years of training, and gains come slowly'
  }
};

export const WEEKLY_TARGETS = [2, 3, 4, 5, 6] as const;
