<?xml version="1.0" encoding="utf-8"?>
<!-- The paths of src/assets/logo.svg in white, as the status bar requires. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:pathData="M37 12.5A17 17 0 1 0 37 35.5M18 24q4-5 8 0t8 0t8 0"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="4.5" />
</vector>
