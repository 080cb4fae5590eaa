import { Chip, ChipRow } from '@/components/ui/chip';

interface ChoiceChipsProps<Choice extends string> {
  label: string;
  choices: readonly Choice[];
  labels: Record<Choice, string>;
}

export function OneOfChips<Choice extends string>({
  label,
  choices,
  labels,
  value,
  onChange
}: ChoiceChipsProps<Choice> & {
  value: Choice;
  onChange: (value: Choice) => void;
}) {
  return (
    <ChipRow label={label}>
      {choices.map(choice => (
        <Chip
          key={choice}
          role="radio"
          label={labels[choice]}
          selected={choice === value}
          className="px-3"
          onPress={() => onChange(choice)}
        />
      ))}
    </ChipRow>
  );
}

export function AnyOfChips<Choice extends string>({
  label,
  choices,
  labels,
  value,
  onChange
}: ChoiceChipsProps<Choice> & {
  value: readonly Choice[];
  onChange: (value: Choice[]) => void;
}) {
  return (
    <ChipRow label={label}>
      {choices.map(choice => (
        <Chip
          key={choice}
          role="checkbox"
          label={labels[choice]}
          selected={value.includes(choice)}
          className="px-3"
          onPress={() =>
            onChange(
              value.includes(choice)
                ? value.filter(each => each !== choice)
                : [...value, choice]
            )
          }
        />
      ))}
    </ChipRow>
  );
}
