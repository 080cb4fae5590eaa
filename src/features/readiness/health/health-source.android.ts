import * as HealthConnect from 'react-native-health-connect';

import { healthConnectSource } from '@/features/readiness/health/health-connect';
import type { HealthSource } from '@/features/readiness/health/health-source.types';

export const healthSource: HealthSource | null =
  healthConnectSource(HealthConnect);
