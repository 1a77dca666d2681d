#!/bin/sh
# Runs as an Xcode build phase, whose environment holds the build settings.
set -eu
[ "$CONFIGURATION" = Release ] || exit 0

case "${API_URL:-}" in
  https://?*) ;;
  *)
    echo "error: API_URL must be an https URL in a release build, got '${API_URL:-}'" >&2
    exit 1
    ;;
esac

case "${LINK_HOST:-}" in
  '' | */*)
    echo "error: LINK_HOST must be a host name in a release build, got '${LINK_HOST:-}'" >&2
    exit 1
    ;;
esac
