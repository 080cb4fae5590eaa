import {
  createContext,
  memo,
  use,
  useEffect,
  useRef,
  useState,
  type ReactNode,
  type RefObject
} from 'react';
import { Platform, View } from 'react-native';
import Swipeable, {
  type SwipeableMethods
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon, type IconGlyph } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { cn } from '@/lib/cn';

interface SwipeAction {
  label: string;
  icon: IconGlyph;
  destructive?: boolean;
  onPress: () => void;
}

interface SwipeRowProps {
  actions: readonly SwipeAction[];
  children: ReactNode;
  /** The row must be opaque; it is card-coloured unless this says otherwise. */
  className?: string;
}

// Swipeable is slow to draw, so what changes reaches its two faces by context and not through it.
const Faces = createContext<{ front?: ReactNode; back?: ReactNode }>({});
const Face = ({ side }: { side: 'front' | 'back' }) => use(Faces)[side];

const Slider = memo(function Slider({
  handle,
  enabled,
  onReveal
}: {
  handle: RefObject<SwipeableMethods | null>;
  enabled: boolean;
  onReveal: (revealed: boolean) => void;
}) {
  return (
    <Swipeable
      ref={handle}
      enabled={enabled}
      overshootRight={false}
      renderRightActions={() => <Face side="back" />}
      onSwipeableOpenStartDrag={() => onReveal(true)}
      onSwipeableClose={() => onReveal(false)}
    >
      <Face side="front" />
    </Swipeable>
  );
});

/** Swiping left shows the actions. Offer them in a menu too, for those who can't swipe. */
export function SwipeRow({ actions, children, className }: SwipeRowProps) {
  const row = useRef<SwipeableMethods>(null);
  const [revealed, setRevealed] = useState(false);
  const content = useRef<View>(null);

  // A swipe with a mouse ends in a click, which must not press what was dragged.
  useEffect(() => {
    if (Platform.OS !== 'web' || !revealed) return;
    const element = content.current as unknown as HTMLElement;
    const swallow = (event: Event) => event.stopPropagation();
    element.addEventListener('click', swallow, true);
    return () => element.removeEventListener('click', swallow, true);
  }, [revealed]);

  // Until a swipe starts, the buttons' places are kept empty: rows stay light and Tab skips them.
  const back = (
    <View className="flex-row gap-1 py-1 pl-2">
      {actions.map(({ label, icon, destructive, onPress }) => (
        <View key={label} className="w-16">
          {revealed && (
            <Touchable
              className={cn(
                'flex-1 items-center justify-center gap-0.5 rounded-sm',
                destructive ? 'bg-danger-subtle' : 'bg-muted'
              )}
              onPress={() => {
                row.current?.close();
                onPress();
              }}
            >
              <Icon
                as={icon}
                size={18}
                tone={destructive ? 'danger' : 'default'}
              />
              <Text
                variant="caption"
                tone={destructive ? 'danger' : 'default'}
                maxFontSizeMultiplier={1.3}
              >
                {label}
              </Text>
            </Touchable>
          )}
        </View>
      ))}
    </View>
  );

  const front = (
    <View ref={content} className={cn('bg-card', className)}>
      {children}
    </View>
  );

  return (
    <Faces value={{ front, back }}>
      <Slider
        handle={row}
        enabled={actions.length > 0}
        onReveal={setRevealed}
      />
    </Faces>
  );
}
