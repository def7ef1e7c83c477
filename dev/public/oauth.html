<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <title>Returning to Pinrow</title>
  <script>
    // The message of expo-web-browser's maybeCompleteAuthSession(), sent without the app's bundle.
    const expoSender = localStorage.getItem('ExpoWebBrowserRedirectHandle');
    opener.postMessage({ url: location.href, expoSender }, location.origin);
  </script>
</html>
