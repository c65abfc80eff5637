#!/bin/sh
# An Xcode build phase: downloads the pose model once, checks it and puts it in the app.
set -eu

model="$DERIVED_FILE_DIR/pose-model"

is_intact() {
    [ -f "$model" ] && [ "$(shasum -a 256 < "$model" | cut -d ' ' -f 1)" = "$POSE_MODEL_SHA256" ]
}

is_intact || curl --fail --silent --show-error --location --retry 2 --create-dirs --output "$model" "$POSE_MODEL_URL"
if ! is_intact; then
    echo "error: The file at $POSE_MODEL_URL does not match POSE_MODEL_SHA256." >&2
    exit 1
fi
cp "$model" "$SCRIPT_OUTPUT_FILE_0"
