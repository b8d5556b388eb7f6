<?xml version="1.0" encoding="utf-8"?>
<!-- assets/mark.svg, with a heavier stroke for the status bar. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="120"
    android:viewportHeight="120">
    <path
        android:pathData="M38,10 h44 M42,10 v12 c-12,5 -20,14 -20,28 v46 a14,14 0,0 0,14 14 h48 a14,14 0,0 0,14 -14 V50 c0,-14 -8,-23 -20,-28 V10 M42,83 a10,10 0,1 0,20 0 a10,10 0,1 0,-20 0 M62,83 V44 c2,9 16,9 15,21"
        android:strokeColor="#FFFFFF"
        android:strokeWidth="9"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
</vector>
