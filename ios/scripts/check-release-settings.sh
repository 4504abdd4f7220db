#!/bin/sh
# Fails a release build whose settings are incomplete. Xcode exports them as
# environment variables. android/app/release-checks.gradle does this for Android.
set -e

if [ "$CONFIGURATION" = Debug ]; then
  exit 0
fi

for key in API_URL ASSOCIATED_DOMAIN SUPPORT_EMAIL GEOLOCATION_LICENSE_IOS; do
  if [ -z "$(printenv "$key")" ]; then
    echo "error: $key is missing from .env.production" >&2
    exit 1
  fi
done

if [ "${API_URL%/}" != "https://$ASSOCIATED_DOMAIN" ]; then
  echo "error: API_URL must be https://$ASSOCIATED_DOMAIN, the HTTPS origin of ASSOCIATED_DOMAIN" >&2
  exit 1
fi
