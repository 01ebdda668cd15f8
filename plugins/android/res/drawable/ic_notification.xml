<?xml version="1.0" encoding="utf-8"?>
<!-- The app icon's dancer in retiré, simplified for the status bar, which uses only the alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:fillColor="#FFFFFF"
    android:pathData="M12,3.6a1.7,1.7 0 1,0 0,3.4a1.7,1.7 0 1,0 0,-3.4Z M10.2,7.6H13.8L13.1,11.2L16.4,13.2Q12,14.6 7.6,13.2L10.9,11.2Z" />
  <path
    android:pathData="M10.9,8.3C7.2,7.2 7.2,2.8 10.6,1.8 M13.1,8.3C16.8,7.2 16.8,2.8 13.4,1.8 M12.2,13V22.2 M11.4,13.4L6.6,16.2L11,18.4"
    android:strokeColor="#FFFFFF"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:strokeWidth="1.5" />
</vector>
