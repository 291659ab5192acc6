import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useController, useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Banner } from '../../../common/components/Banner.js';
import { Button } from '../../../common/components/Button.js';
import { Field } from '../../../common/components/Field.js';
import { Pill } from '../../../common/components/Pill.js';
import { TextField } from '../../../common/components/TextField.js';
import { useDiscardGuard } from '../../../common/hooks/useDiscardGuard.js';
import { spacing } from '../../../common/theme.js';
import { useSendReport } from '../../hooks/useSendReport.js';
import { MAX_REPORT_LENGTH, REPORT_CATEGORIES, reportSchema } from '../../rules/report.js';
import { MuseumSummary } from './MuseumSummary.js';

const CATEGORY_FIELD_LABEL = "What's wrong?";

function CategoryField({ value, error, onChange }) {
  return (
    <Field label={CATEGORY_FIELD_LABEL} error={error}>
      <View role="radiogroup" aria-label={CATEGORY_FIELD_LABEL} style={styles.categories}>
        {Object.entries(REPORT_CATEGORIES).map(([category, { label, icon }]) => (
          <Pill
            key={category}
            role="radio"
            label={label}
            icon={icon}
            isSelected={category === value}
            onPress={() => onChange(category)}
          />
        ))}
      </View>
    </Field>
  );
}

export function ReportForm({ museum }) {
  const navigation = useNavigation();
  const { sendReport, isSending, submittedReport } = useSendReport(museum);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(reportSchema),
    defaultValues: { category: null, details: '' },
    mode: 'onChange',
  });
  const { errors } = formState;
  const { field: category } = useController({ control, name: 'category' });
  const { field: details } = useController({ control, name: 'details' });
  const disableGuard = useDiscardGuard(details.value.trim() !== '');
  const isSubmitted =
    submittedReport?.category === category.value && submittedReport.details === details.value;

  function closeForm() {
    disableGuard();
    navigation.goBack();
  }

  return (
    <>
      <MuseumSummary museum={museum} />
      <CategoryField
        value={category.value}
        error={errors.category?.message}
        onChange={category.onChange}
      />
      <TextField
        multiline
        label="Details"
        placeholder="What should it say instead?"
        hint="You review the message before it goes. Rotunda adds only the museum and the data version, and nothing about you."
        characterLimit={MAX_REPORT_LENGTH}
        value={details.value}
        error={errors.details?.message}
        onChangeText={details.onChange}
      />
      {isSubmitted && (
        <Banner
          tone="info"
          icon="mail-outline"
          title="Did your report go out?"
          message="If so, thank you. If not, your text is still here."
        />
      )}
      <View style={styles.buttons}>
        {isSubmitted && <Button label="Done" onPress={closeForm} />}
        <Button
          label={isSubmitted ? 'Send again' : 'Review and send'}
          icon="paper-plane-outline"
          variant={isSubmitted ? 'secondary' : 'primary'}
          isBusy={isSending}
          disabled={Boolean(errors.details)}
          onPress={handleSubmit(sendReport, () => Keyboard.dismiss())}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  categories: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  buttons: { gap: spacing.sm },
});
