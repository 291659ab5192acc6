import { StyleSheet, View } from 'react-native';
import { Text } from '../../common/components/Text.js';
import { TextButton } from '../../common/components/TextButton.js';
import { useExternalLinks } from '../../common/hooks/useExternalLinks.js';
import { PROGRAM_CODES, PROGRAMS } from '../../common/rules/programs.js';
import { spacing } from '../../common/theme.js';

/** States that the dataset is incomplete and links to each program's own directory. */
export function DirectoryNotice() {
  const { openWebsite } = useExternalLinks();
  return (
    <View style={styles.notice}>
      <Text variant="secondary" style={styles.message}>
        {"A museum that isn't in Rotunda may still be in your program. Check the official lists:"}
      </Text>
      <View style={styles.links}>
        {PROGRAM_CODES.map((program) => (
          <TextButton
            key={program}
            role="link"
            label={program}
            aria-label={`${program} directory`}
            style={styles.link}
            onPress={() => openWebsite(PROGRAMS[program].directoryUrl)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingTop: spacing.md },
  message: { alignSelf: 'center', maxWidth: 300, textAlign: 'center' },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
  link: { alignItems: 'center' },
});
