#!/bin/sh
# An Xcode build phase: stops a release that would ship without its addresses.
[ "$CONFIGURATION" = Debug ] && exit 0

refuse() {
    echo "error: A release build needs $1 in ios/Local.xcconfig." >&2
    exit 1
}

printf '%s\n' "$HUSHWALL_API_URL" | grep -Eq '^https://[^/ ][^ ]*$' ||
    refuse 'HUSHWALL_API_URL, written like https:/$()/api.example.org,'
printf '%s\n' "$HUSHWALL_SUPPORT_EMAIL" | grep -Eq '^[^@ ]+@[^@ ]+\.[^@ ]+$' ||
    refuse 'HUSHWALL_SUPPORT_EMAIL, an e-mail address,'
