import { useMemo, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SearchField } from '../../common/components/SearchField.js';
import { spacing } from '../../common/theme.js';
import { useDevicePosition } from '../../map/hooks/useLocation.js';
import { useMuseums } from '../../museums/hooks/useMuseums.js';
import { useSearchIndexPreload } from '../../museums/hooks/useSearchIndexPreload.js';
import { searchMuseums } from '../../museums/rules/search.js';
import { findMuseumByName } from '../rules/membershipForm.js';
import { HomeMuseumMatch, HomeMuseumSuggestions } from './HomeMuseumSuggestions.js';
import { LocalityField } from './LocalityField.js';

const SUGGESTION_COUNT = 4;
const SELECTION_REQUIRED_MESSAGE = "Choose your museum below, or “My museum isn't listed”.";

function useMuseumSuggestions(query) {
  const museums = useMuseums();
  const origin = useDevicePosition() ?? undefined;
  useSearchIndexPreload();
  return useMemo(
    () => (query ? searchMuseums(museums, query, { limit: SUGGESTION_COUNT, origin }) : []),
    [museums, query, origin],
  );
}

function HomeTownField() {
  const { field, fieldState } = useController({ name: 'homeTown' });
  return (
    <LocalityField
      label="Museum's town"
      hint="Your museum isn't in Rotunda's list, so its town is used to check distance limits."
      error={fieldState.error?.message}
      value={field.value}
      style={styles.town}
      onChange={field.onChange}
    />
  );
}

/** Edits `homeMuseumName` with either its dataset match, `homeMuseum`, or else `homeTown`. */
export function HomeMuseumField() {
  const museums = useMuseums();
  const { errors } = useFormContext().formState;
  const { field: nameField } = useController({
    name: 'homeMuseumName',
    rules: { deps: ['homeTown'] },
  });
  const { field: museumField } = useController({ name: 'homeMuseum' });
  const [isSuggesting, setIsSuggesting] = useState(false);
  const name = nameField.value.trim();
  const suggestions = useMuseumSuggestions(isSuggesting ? name : '').filter(
    ({ id }) => id !== museumField.value?.id,
  );
  const hasSuggestions = suggestions.length > 0;
  const isUnlisted = name !== '' && !museumField.value;

  function changeName(text) {
    museumField.onChange(findMuseumByName(museums, text) ?? null);
    nameField.onChange(text);
    setIsSuggesting(true);
  }

  function selectMuseum(museum) {
    museumField.onChange(museum);
    nameField.onChange(museum.name);
    setIsSuggesting(false);
    Keyboard.dismiss();
  }

  function selectUnlisted() {
    museumField.onChange(null);
    setIsSuggesting(false);
  }

  function getErrorMessage() {
    // The town field is hidden while there are suggestions.
    if (hasSuggestions && errors.homeTown) return SELECTION_REQUIRED_MESSAGE;
    return errors.homeMuseumName?.message;
  }

  return (
    <View style={styles.field}>
      <SearchField
        label="Home museum"
        placeholder="The museum you joined"
        autoCapitalize="words"
        error={getErrorMessage()}
        value={nameField.value}
        onChangeText={changeName}
      />
      {museumField.value && (
        <HomeMuseumMatch
          museumId={museumField.value.id}
          typedName={name}
          onReject={selectUnlisted}
        />
      )}
      {hasSuggestions && (
        <HomeMuseumSuggestions
          museums={suggestions}
          onSelect={selectMuseum}
          onSelectUnlisted={isUnlisted ? selectUnlisted : undefined}
        />
      )}
      {isUnlisted && !hasSuggestions && <HomeTownField />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  town: { marginTop: spacing.md },
});
