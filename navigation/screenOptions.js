import { DarkTheme } from '@react-navigation/native';
import { IconButton } from '../common/components/IconButton.js';
import { colors } from '../common/theme.js';

export const navigationTheme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.link,
    background: colors.background,
    card: colors.bar,
    text: colors.text,
    border: colors.border,
  },
};

export const HEADERLESS_OPTIONS = { headerShown: false };

export function createPushedOptions(title) {
  return {
    title,
    headerTitleAlign: 'center',
    headerTintColor: colors.text,
    headerBackButtonDisplayMode: 'minimal',
  };
}

export function createModalOptions(title, presentation = 'modal') {
  return ({ navigation }) => ({
    ...createPushedOptions(title),
    presentation,
    headerLeft: () => (
      <IconButton icon="close" label="Close" variant="plain" onPress={() => navigation.goBack()} />
    ),
  });
}
