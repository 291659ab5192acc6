# Xcode build phase. It runs in every build, so the bundle always matches the app's rules.
set -eo pipefail

# These files define NODE_BINARY, as they do for React Native's own build phase.
for environment_file in "$PROJECT_DIR/.xcode.env" "$PROJECT_DIR/.xcode.env.local"; do
  if [[ -f "$environment_file" ]]; then
    source "$environment_file"
  fi
done

output_directory="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"
mkdir -p "$output_directory"
"${NODE_BINARY:?must be set in ios/.xcode.env.local}" \
  "$PROJECT_DIR/../native/buildIntentBundle.js" >"$output_directory/intentBundle.js"
