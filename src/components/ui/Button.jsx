import { ActivityIndicator } from 'react-native';
import { createThemedStyles, GOLD_GLOW, RADIUS, SIZE, SPACE, usePalette } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONE_BY_VARIANT = {
  primary: 'onAccent',
  outline: 'text',
  link: 'gold',
  danger: 'onDanger',
  dangerOutline: 'danger',
};

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isLoading,
  disabled,
  style,
  ...props
}) {
  const styles = useStyles();
  const palette = usePalette();
  const tone = TONE_BY_VARIANT[variant];
  return (
    <Touchable
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      style={[styles.base, !isCompact && styles.regular, styles[variant], style]}
      {...props}
    >
      {isLoading && <ActivityIndicator color={palette[tone]} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} tone={tone} />}
      <Text variant={isCompact ? 'smallStrong' : 'strong'} tone={tone} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({ icon, label, style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.round, style]} {...props}>
      <Icon name={icon} size={22} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.pill,
  },
  regular: { minHeight: SIZE.control },
  primary: { backgroundColor: palette.accent, boxShadow: GOLD_GLOW },
  outline: { borderWidth: 1, borderColor: palette.outline, backgroundColor: palette.card },
  link: { paddingHorizontal: 0 },
  danger: { backgroundColor: palette.dangerFill },
  dangerOutline: { borderWidth: 1, borderColor: palette.danger },
  round: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  },
}));
