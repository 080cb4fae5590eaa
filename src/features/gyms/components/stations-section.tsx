import Check from 'lucide-react-native/icons/check';

import {
  STATION_GROUPS,
  STATION_LABELS,
  STATIONS,
  type Station
} from '@/catalog/stations';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Disclosure } from '@/components/ui/disclosure';
import { NumberField } from '@/components/ui/number-field';
import { Section } from '@/components/ui/section';
import {
  fieldProps,
  type GymFormState
} from '@/features/gyms/hooks/use-gym-form';

export function StationsSection({ form }: { form: GymFormState }) {
  const { stations, unit } = form.values;
  const has = (station: Station) => stations.includes(station);
  const tick = (changed: readonly Station[], ticked: boolean) =>
    void form.setFieldValue(
      'stations',
      STATIONS.filter(each => (changed.includes(each) ? ticked : has(each)))
    );

  return (
    <Section title="Stations and machines">
      <ListCard>
        {STATION_GROUPS.map(group => {
          const members: readonly Station[] = group.stations;
          const complete = members.every(has);
          return (
            <Disclosure
              key={group.label}
              title={group.label}
              subtitle={`${members.filter(has).length} of ${members.length}`}
            >
              <ChipRow label={group.label}>
                {members.map(station => (
                  <Chip
                    key={station}
                    role="checkbox"
                    label={STATION_LABELS[station]}
                    icon={has(station) ? Check : undefined}
                    selected={has(station)}
                    onPress={() => tick([station], !has(station))}
                  />
                ))}
                <Button
                  variant="ghost"
                  size="sm"
                  label={complete ? 'Untick all' : 'Tick all'}
                  onPress={() => tick(members, !complete)}
                />
              </ChipRow>
            </Disclosure>
          );
        })}
      </ListCard>
      <NumberField
        label="Stack step"
        hint="The smallest jump on the machines and cables."
        unit={unit}
        {...fieldProps(form, 'stackStep')}
      />
    </Section>
  );
}
