import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../common/components/Banner.js';
import { Field } from '../../common/components/Field.js';
import { Pill } from '../../common/components/Pill.js';
import { formatList } from '../../common/rules/formatList.js';
import { PROGRAM_CODES, PROGRAMS } from '../../common/rules/programs.js';
import { spacing } from '../../common/theme.js';
import { useMuseum } from '../../museums/hooks/useMuseums.js';
import { toggleProgram } from '../rules/membershipForm.js';

/** A museum's programs are never preselected, because only some membership levels include them. */
function ProgramSuggestion({ selectedPrograms, onAccept }) {
  const homeMuseum = useMuseum(useWatch({ name: 'homeMuseum' })?.id);
  const programs = homeMuseum?.programs ?? [];
  const hasSelection = programs.some((program) => selectedPrograms.includes(program));
  if (programs.length === 0 || hasSelection) return null;

  const programList = formatList(programs);
  return (
    <Banner
      tone="info"
      icon="bulb-outline"
      title={`Your museum takes part in ${programList}`}
      message="Only some membership levels are reciprocal, so check the logos on your card."
      action={{ label: `My card shows ${programList}`, onPress: () => onAccept(programs) }}
    />
  );
}

export function ProgramsField() {
  const { field, fieldState } = useController({ name: 'programs' });
  return (
    <View style={styles.field}>
      <Field
        label="Programs"
        hint="Choose each logo that is on your card."
        error={fieldState.error?.message}
      >
        <View role="group" aria-label="Programs" style={styles.programs}>
          {PROGRAM_CODES.map((program) => (
            <Pill
              key={program}
              label={program}
              accessibilityHint={PROGRAMS[program].name}
              icon={field.value.includes(program) ? 'checkmark' : 'add'}
              isSelected={field.value.includes(program)}
              onPress={() => field.onChange(toggleProgram(field.value, program))}
            />
          ))}
        </View>
      </Field>
      <ProgramSuggestion selectedPrograms={field.value} onAccept={field.onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  programs: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
