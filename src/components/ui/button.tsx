import { cva } from 'class-variance-authority';
import { ActivityIndicator } from 'react-native';
import { Icon, type IconGlyph } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { cn } from '@/lib/cn';
import { toneColors, type Tone } from '@/theme/palette';
import { useTheme } from '@/theme/theme-provider';

const surfaceClasses = cva(
  'flex-row items-center justify-center gap-2 rounded-lg border',
  {
    variants: {
      variant: {
        primary: 'border-primary bg-primary',
        secondary: 'border-border bg-card',
        ghost: 'border-transparent',
        destructive: 'border-danger-subtle bg-danger-subtle'
      },
      size: {
        sm: 'min-h-11 rounded-md px-3 py-2',
        md: 'min-h-12 px-4 py-2',
        lg: 'min-h-14 px-5 py-3'
      }
    }
  }
);

const variantTones = {
  primary: 'onPrimary',
  secondary: 'default',
  ghost: 'primary',
  destructive: 'danger'
} as const;

interface ControlProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof variantTones;
  /** 44, 48 or 56 px high. */
  size?: 'sm' | 'md' | 'lg';
  tone?: Tone;
}

interface ButtonProps extends ControlProps {
  icon?: IconGlyph;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'md',
  tone,
  icon,
  loading = false,
  disabled,
  className,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const ink = tone ?? variantTones[variant];
  return (
    <Touchable
      aria-busy={loading}
      disabled={disabled || loading}
      className={cn(
        surfaceClasses({ variant, size }),
        loading && 'opacity-80',
        className
      )}
      {...props}
    >
      {loading && (
        <ActivityIndicator aria-hidden color={colors[toneColors[ink]]} />
      )}
      {icon && !loading && <Icon as={icon} size={18} tone={ink} />}
      <Text tone={ink} className="shrink text-center font-semibold">
        {label}
      </Text>
    </Touchable>
  );
}

const squareClasses = { sm: 'size-11', md: 'size-12', lg: 'size-14' };

/** A square button. Its label is spoken, not shown. */
export function IconButton({
  label,
  icon,
  variant = 'ghost',
  size = 'sm',
  tone,
  className,
  ...props
}: ControlProps & { icon: IconGlyph }) {
  return (
    <Touchable
      aria-label={label}
      className={cn(
        surfaceClasses({ variant, size }),
        squareClasses[size],
        'p-0',
        className
      )}
      {...props}
    >
      <Icon
        as={icon}
        tone={
          tone ?? (variant === 'ghost' ? 'secondary' : variantTones[variant])
        }
      />
    </Touchable>
  );
}
