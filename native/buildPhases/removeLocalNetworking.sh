# Xcode build phase. Only debug builds may use plain HTTP, to reach the development backend.
set -eo pipefail

if [[ "$CONFIGURATION" != *Debug* ]]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi
