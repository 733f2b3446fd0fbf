#!/bin/sh
# Adds to the built Info.plist the keys that a release must not have.
set -eu

[ "$CONFIGURATION" = Debug ] || exit 0

plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
# Metro serves the bundle over cleartext HTTP.
plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking":true}' "$plist"
plutil -replace DebugEntry -string "${DEBUG_ENTRY:-index}" "$plist"
