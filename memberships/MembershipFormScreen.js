import { useLayoutEffect } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../common/components/Button.js';
import { ScrollScreen } from '../common/components/ScrollScreen.js';
import { ExpiryField } from './components/ExpiryField.js';
import { FormTextField } from './components/FormTextField.js';
import { HomeMuseumField } from './components/HomeMuseumField.js';
import { ProgramsField } from './components/ProgramsField.js';
import { ResidenceField } from './components/ResidenceField.js';
import { useErrorScroll } from './hooks/useErrorScroll.js';
import { useMembershipForm } from './hooks/useMembershipForm.js';
import { useMembership } from './hooks/useMemberships.js';
import { isResidenceProgram } from './rules/residencePrograms.js';

export function MembershipFormScreen({ navigation, route: { params = {} } }) {
  const membership = useMembership(params.membershipId);
  const isEditing = membership !== undefined;
  const isRenewal = isEditing && params.isRenewal === true;
  const { scrollViewRef, contentRef, registerFields, scrollToFirstError } = useErrorScroll();
  const { form, minimumExpiry, submitForm, isSaving } = useMembershipForm({
    membership,
    isRenewal,
    onInvalid: scrollToFirstError,
  });
  const programs = useWatch({ control: form.control, name: 'programs' });
  const residencePrograms = programs.filter(isResidenceProgram);

  useLayoutEffect(() => {
    if (!isEditing) return;
    navigation.setOptions({ title: isRenewal ? 'Renew membership' : 'Edit membership' });
  }, [navigation, isEditing, isRenewal]);

  const expiryField = (
    <View ref={registerFields('expiry')}>
      <ExpiryField isRenewal={isRenewal} minimumExpiry={minimumExpiry} />
    </View>
  );

  return (
    <FormProvider {...form}>
      <ScrollScreen ref={scrollViewRef}>
        <View ref={contentRef} style={styles.fields}>
          {isRenewal && expiryField}
          <View ref={registerFields('homeMuseumName', 'homeTown')}>
            <HomeMuseumField />
          </View>
          <View ref={registerFields('programs')}>
            <ProgramsField />
          </View>
          {residencePrograms.length > 0 && (
            <View ref={registerFields('residence')}>
              <ResidenceField programs={residencePrograms} />
            </View>
          )}
          <View ref={registerFields('memberNumber')}>
            <FormTextField
              name="memberNumber"
              label="Member number"
              placeholder="As printed on your card"
              autoCapitalize="characters"
              autoComplete="off"
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => form.setFocus('nameOnCard')}
            />
          </View>
          <View ref={registerFields('nameOnCard')}>
            <FormTextField
              name="nameOnCard"
              label="Name on card"
              autoCapitalize="words"
              autoComplete="name"
              enterKeyHint="done"
            />
          </View>
          {!isRenewal && expiryField}
        </View>
        <Button label="Save" isBusy={isSaving} style={styles.saveButton} onPress={submitForm} />
      </ScrollScreen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 20 },
  saveButton: { marginTop: 'auto' },
});
