import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Disclosure } from '@/components/ui/disclosure';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { offerUndo } from '@/components/ui/snackbar';
import { SwitchRow } from '@/components/ui/switch-row';
import { WeightsSheet } from '@/features/gyms/components/weights-sheet';
import {
  dumbbellListSchema,
  dumbbellRangeSchema,
  dumbbellsInList,
  dumbbellsInRange,
  mergeDumbbells
} from '@/features/gyms/gym-form.schema';
import { formatDumbbells } from '@/features/gyms/gym-format';
import type { GymFormState } from '@/features/gyms/hooks/use-gym-form';
import { plural } from '@/lib/plural';

const USUAL_RANGE = {
  kg: { from: '2', to: '30', step: '2' },
  lb: { from: '5', to: '70', step: '5' }
};

export function DumbbellSection({ form }: { form: GymFormState }) {
  const [asking, setAsking] = useState<'range' | 'list' | null>(null);
  const [keepListed, setKeepListed] = useState(false);
  const { unit, dumbbells } = form.values;
  const kept = keepListed ? dumbbells : [];
  const close = () => setAsking(null);
  const change = (...racks: (readonly number[])[]) =>
    void form.setFieldValue('dumbbells', mergeDumbbells(...racks));

  const keepSwitch = dumbbells.length > 0 && (
    <SwitchRow
      title="Keep the ones already listed"
      value={keepListed}
      onChange={setKeepListed}
    />
  );

  function removeAll() {
    change();
    offerUndo('Removed the dumbbells', () => change(dumbbells));
  }

  return (
    <Section
      title="Dumbbells"
      action={
        dumbbells.length > 0
          ? { label: 'Remove all', onPress: removeAll }
          : undefined
      }
    >
      <Card className="py-0">
        {dumbbells.length === 0 ? (
          <ListRow
            title="No dumbbells"
            subtitle="Enter a range, or type the ones that you have."
          />
        ) : (
          <Disclosure
            title={formatDumbbells(dumbbells, unit)}
            subtitle={`${plural(dumbbells.length, 'weight')}, per hand`}
          >
            <ChipRow label="Dumbbells">
              {dumbbells.map(weight => (
                <Chip
                  key={weight}
                  icon={X}
                  label={String(weight)}
                  aria-label={`Remove ${weight} ${unit} dumbbell`}
                  className="px-3"
                  onPress={() =>
                    change(dumbbells.filter(other => other !== weight))
                  }
                />
              ))}
            </ChipRow>
          </Disclosure>
        )}
      </Card>
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          label="Enter a range"
          className="flex-1"
          onPress={() => setAsking('range')}
        />
        <Button
          variant="secondary"
          label="Type a list"
          className="flex-1"
          onPress={() => setAsking('list')}
        />
      </View>
      <WeightsSheet
        open={asking === 'range'}
        onClose={close}
        title="Dumbbell range"
        unit={unit}
        labels={{ from: 'Lightest', to: 'Heaviest', step: 'Step' }}
        initialValues={USUAL_RANGE[unit]}
        schema={dumbbellRangeSchema(kept)}
        submitLabel={kept.length > 0 ? 'Add this range' : 'Use this range'}
        onSubmit={range => change(kept, dumbbellsInRange(range))}
      >
        {keepSwitch}
      </WeightsSheet>
      <WeightsSheet
        list
        open={asking === 'list'}
        onClose={close}
        title="Your dumbbells"
        unit={unit}
        labels={{ list: 'Weights per hand' }}
        initialValues={{ list: '' }}
        schema={dumbbellListSchema(kept)}
        submitLabel={
          kept.length > 0 ? 'Add these weights' : 'Use these weights'
        }
        onSubmit={({ list }) => change(kept, dumbbellsInList(list))}
      >
        {keepSwitch}
      </WeightsSheet>
    </Section>
  );
}
