import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { GYM_PRESETS } from '@/catalog/gym-presets';
import { ActionSheet } from '@/components/ui/action-sheet';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { EmptyState, QueryState } from '@/components/ui/states';
import { GymCard } from '@/features/gyms/components/gym-card';
import { useGymList } from '@/features/gyms/hooks/use-gym-list';

export function GymsScreen() {
  const [adding, setAdding] = useState(false);
  const query = useGymList();
  const { data } = query;

  return (
    <Screen
      title="Gyms"
      back
      contentClassName="gap-3"
      footer={
        <Button
          label="Add a gym"
          icon={Plus}
          size="lg"
          onPress={() => setAdding(true)}
        />
      }
    >
      <QueryState query={query} />
      {data?.gyms.length === 0 && (
        <EmptyState
          title="No gym yet"
          message="Add one, so that every weight fits what you have."
        />
      )}
      {data?.gyms.map(gym => (
        <GymCard
          key={gym.id}
          gym={gym}
          current={gym.id === data.current?.id}
          only={data.gyms.length === 1}
        />
      ))}
      <ActionSheet
        open={adding}
        onClose={() => setAdding(false)}
        title="Add a gym"
        subtitle="Start from the closest match, then adjust it."
        actions={GYM_PRESETS.map(({ id, name, description }) => ({
          label: name,
          description,
          onPress: () => router.push(`/gyms/new?preset=${id}`)
        }))}
      />
    </Screen>
  );
}
