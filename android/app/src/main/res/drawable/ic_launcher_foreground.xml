<?xml version="1.0" encoding="utf-8"?>
<!-- The paths of src/assets/logo.svg, centered in the 66dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="1.125"
        android:scaleY="1.125"
        android:translateX="26.25"
        android:translateY="27">
        <path
            android:pathData="M37 12.5A17 17 0 1 0 37 35.5"
            android:strokeColor="#0A3D62"
            android:strokeLineCap="round"
            android:strokeWidth="4.5" />
        <path
            android:pathData="M18 24q4-5 8 0t8 0t8 0"
            android:strokeColor="#00B4CC"
            android:strokeLineCap="round"
            android:strokeWidth="4.5" />
    </group>
</vector>
