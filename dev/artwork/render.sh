#!/bin/sh
# Rasterises the SVG files in this directory into assets/. Requires libvips.
set -eu
cd "$(dirname "$0")"
output_directory=../../assets
temporary_directory=$(mktemp -d)
trap 'rm -rf "$temporary_directory"' EXIT

# The App Store rejects an icon with an alpha channel.
vips composite2 icon-background.svg mark.svg "$temporary_directory/icon.v" over
vips flatten "$temporary_directory/icon.v" "$output_directory/icon.png[strip,compression=9]"

# Android masks an adaptive icon to a circle as small as 61% of its width.
vips svgload mark.svg "$temporary_directory/mark.v" --scale 0.66
vips gravity "$temporary_directory/mark.v" "$output_directory/adaptive-icon.png[strip,compression=9]" centre 1024 1024

vips copy mark.svg "$output_directory/splash-icon.png[strip,compression=9]"
vips flatten welcome-backdrop.svg "$output_directory/welcome-backdrop.jpg[Q=90,strip,optimize_coding]"
