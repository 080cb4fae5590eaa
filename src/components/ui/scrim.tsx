import { Pressable } from 'react-native';

/** Dims what lies under a sheet or dialog. Screen readers use its buttons instead. */
export function Scrim({ onPress }: { onPress?: () => void }) {
  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      className="absolute inset-0 bg-scrim"
    />
  );
}
