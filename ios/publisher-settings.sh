#!/bin/sh
# An Xcode build phase: checks the server's address and adds Firebase's file.
set -e

if [ "$CONFIGURATION" = Release ] &&
  ! grep -Eq "\"serverUrl\": *\"https://$SERVER_HOST[\":/]" "$SRCROOT/../app.json"; then
  echo "error: A release needs an https serverUrl in app.json. Set it, then run pod install." >&2
  exit 1
fi

if [ -f "$SRCROOT/GoogleService-Info.plist" ]; then
  cp "$SRCROOT/GoogleService-Info.plist" "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"
fi
