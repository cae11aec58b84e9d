<!doctype html>
<html lang="%LANG_ISO_CODE%">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1, shrink-to-fit=no" />
		<meta name="theme-color" content="#110B08" />
		<title>%WEB_TITLE%</title>
		<script async src="/warm-up.js"></script>
		<link rel="manifest" href="/manifest.json" />
		<link rel="apple-touch-icon" href="/icons/icon-192.png" />
		<!-- react-native-web fills the window, and does its own scrolling. -->
		<style id="expo-reset">
			html,
			body {
				height: 100%;
			}
			body {
				overflow: hidden;
			}
			#root {
				display: flex;
				height: 100%;
				flex: 1;
			}
			/* As dark as the night screen, so that opening the app at 3 am shows no white. */
			#root:empty {
				background: #110b08;
			}
		</style>
	</head>
	<body>
		<noscript>Evenkeel needs JavaScript. Turn it on in your browser’s settings.</noscript>
		<div id="root"></div>
	</body>
</html>
