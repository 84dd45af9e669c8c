<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- From Android 12 the system draws the icon on this colour. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/page</item>
    </style>
</resources>
