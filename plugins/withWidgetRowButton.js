const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

// The first image is clear, and gives the row its height.
const ROW = `<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent" android:layout_height="match_parent">
  <ImageView android:id="@+id/rn_widget_list_item_light" android:importantForAccessibility="no"
      android:layout_width="match_parent" android:layout_height="match_parent" />
  <ImageView android:id="@+id/rn_widget_list_item_dark" android:visibility="gone"
      android:layout_width="match_parent" android:layout_height="match_parent" />
  <FrameLayout android:id="@+id/rn_widget_list_item_clickable_container"
      android:contentDescription="Log anxiety" android:background="?android:attr/selectableItemBackground"
      android:layout_width="match_parent" android:layout_height="match_parent" />
</FrameLayout>
`;

// The widget's Anxiety button is a list's row (device/widgetFaces.jsx). In the library's layout for a row, the view
// that takes the tap has no name and no ripple. Android prefers an app's layout to a library's of the same name.
module.exports = function withWidgetRowButton(config) {
	return withDangerousMod(config, [
		'android',
		async (project) => {
			for (const variant of ['layout', 'layout-night']) {
				const folder = path.join(project.modRequest.platformProjectRoot, 'app/src/main/res', variant);
				await mkdir(folder, { recursive: true });
				await writeFile(path.join(folder, 'rn_widget_list_item.xml'), ROW);
			}
			return project;
		},
	]);
};
