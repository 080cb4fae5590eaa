import { Chip, ChipRow } from '@/components/ui/chip';

interface Choices<Choice extends string> {
  label: string;
  choices: readonly Choice[];
  labels: Record<Choice, string>;
}

function Chips<Choice extends string>({
  label,
  choices,
  labels,
  role,
  chosen,
  onPress
}: Choices<Choice> & {
  role: 'radio' | 'checkbox';
  chosen: readonly Choice[];
  onPress: (choice: Choice) => void;
}) {
  return (
    <ChipRow label={label}>
      {choices.map(choice => (
        <Chip
          key={choice}
          role={role}
          label={labels[choice]}
          selected={chosen.includes(choice)}
          className="px-3"
          onPress={() => onPress(choice)}
        />
      ))}
    </ChipRow>
  );
}

export function OneOfChips<Choice extends string>({
  value,
  onChange,
  ...row
}: Choices<Choice> & { value: Choice; onChange: (value: Choice) => void }) {
  return <Chips {...row} role="radio" chosen={[value]} onPress={onChange} />;
}

export function AnyOfChips<Choice extends string>({
  value,
  onChange,
  ...row
}: Choices<Choice> & {
  value: readonly Choice[];
  onChange: (value: Choice[]) => void;
}) {
  const toggle = (choice: Choice) =>
    onChange(
      value.includes(choice)
        ? value.filter(each => each !== choice)
        : [...value, choice]
    );
  return <Chips {...row} role="checkbox" chosen={value} onPress={toggle} />;
}
