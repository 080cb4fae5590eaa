import { Redirect } from 'expo-router';

import { EquipmentStep } from '@/features/onboarding/components/equipment-step';
import { ExperienceStep } from '@/features/onboarding/components/experience-step';
import { GoalStep } from '@/features/onboarding/components/goal-step';
import { PlanStep } from '@/features/onboarding/components/plan-step';
import { WeekStep } from '@/features/onboarding/components/week-step';
import { useOnboarding } from '@/features/onboarding/hooks/use-onboarding';
import { useLifterSettings } from '@/features/settings/hooks/use-lifter-settings';

const STEP_VIEWS = {
  goal: GoalStep,
  experience: ExperienceStep,
  week: WeekStep,
  equipment: EquipmentStep,
  plan: PlanStep
};

export function OnboardingScreen() {
  const { onboarded } = useLifterSettings();
  const onboarding = useOnboarding();
  if (onboarded)
    return <Redirect href={onboarding.importing ? '/import' : '/'} />;

  const Step = STEP_VIEWS[onboarding.step];
  return <Step onboarding={onboarding} />;
}
