import { ConnectedReadiness } from '@/features/readiness/components/connected-readiness';
import { TypedReadiness } from '@/features/readiness/components/typed-readiness';
import { healthSource } from '@/features/readiness/health/health-source';

export function ReadinessScreen() {
  return healthSource ? (
    <ConnectedReadiness source={healthSource} />
  ) : (
    <TypedReadiness />
  );
}
