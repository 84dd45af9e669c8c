<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/page</item>
        <item name="colorAccent">@color/warm</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:statusBarColor">@color/page</item>
        <item name="android:navigationBarColor">@color/page</item>
    </style>

    <style name="WidgetText" parent="">
        <item name="android:ellipsize">end</item>
        <item name="android:includeFontPadding">false</item>
        <item name="android:maxLines">1</item>
        <item name="android:textColor">@color/text</item>
        <item name="android:textSize">13sp</item>
    </style>

    <style name="WidgetBoldText" parent="WidgetText">
        <item name="android:textStyle">bold</item>
    </style>

    <style name="WidgetQuietText" parent="WidgetText">
        <item name="android:textColor">@color/quiet</item>
        <item name="android:textSize">11sp</item>
    </style>

    <!-- From Android 8 the figure grows to fill the room that the other lines leave. -->
    <style name="WidgetFigure" parent="WidgetBoldText">
        <item name="android:autoSizeMaxTextSize">64sp</item>
        <item name="android:autoSizeMinTextSize">12sp</item>
        <item name="android:autoSizeTextType">uniform</item>
        <item name="android:fontFeatureSettings">tnum</item>
        <item name="android:gravity">center_vertical|start</item>
        <item name="android:textColor">@color/warm</item>
        <item name="android:textSize">22sp</item>
    </style>
</resources>
