import { DarkTheme, type Theme } from '@react-navigation/native';
import { colors } from '../theme';

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.gold,
    background: colors.page,
    card: colors.page,
    text: colors.main,
    border: colors.hairline,
    notification: colors.down,
  },
};
