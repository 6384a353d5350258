import {MD3LightTheme} from 'react-native-paper';
import {colors} from '../theme';

export const paperTheme = {
  ...MD3LightTheme,
  roundness: 4,
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    onPrimary: colors.white,
    background: colors.page,
    surface: colors.white,
    surfaceVariant: colors.divider,
    onSurface: colors.text,
    onSurfaceVariant: colors.muted,
    outline: colors.outline,
    outlineVariant: colors.divider,
    error: colors.error,
    backdrop: colors.scrim,
  },
};
