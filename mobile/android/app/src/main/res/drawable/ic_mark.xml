<?xml version="1.0" encoding="utf-8"?>
<!-- Drawn by scripts/draw-icons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <path android:strokeColor="#F59E0B" android:strokeAlpha="1" android:strokeWidth="3.6" android:strokeLineCap="round" android:pathData="M37.65,71.22L33.94,74.57M33.77,65.15L29.17,67.11M32.06,58.14L27.08,58.52M32.71,50.97L27.87,49.71M35.64,44.38L31.47,41.63M40.54,39.10L37.48,35.14M46.89,35.68L45.27,30.95M54.00,34.50L54.00,29.50M61.11,35.68L62.73,30.95M67.46,39.10L70.52,35.14M72.36,44.38L76.53,41.63" />
    <path android:strokeColor="#F59E0B" android:strokeAlpha="0.3" android:strokeWidth="3.6" android:strokeLineCap="round" android:pathData="M75.29,50.97L80.13,49.71M75.94,58.14L80.92,58.52M74.23,65.15L78.83,67.11M70.35,71.22L74.06,74.57" />
    <group android:translateX="40.2" android:translateY="42" android:scaleX="1.15" android:scaleY="1.15">
        <path android:fillColor="#FFFFFF" android:pathData="M20.56 3.91C21.15 4.5 21.15 5.45 20.56 6.03L16.67 9.92L18.79 19.11L17.38 20.53L13.5 13.1L9.6 17L9.96 19.47L8.89 20.53L7.13 17.35L3.94 15.58L5 14.5L7.5 14.87L11.37 11L3.94 7.09L5.36 5.68L14.55 7.8L18.44 3.91C19 3.33 20 3.33 20.56 3.91Z" />
    </group>
</vector>
