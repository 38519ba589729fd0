<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateY="-1">
        <path android:pathData="M31,42 L38,68 Q39.5,73 44.5,73 L50,73 Q54,73 56,69 L60,60 L65,60 L68.5,51 L73,51 L77,42" android:strokeColor="#042636" android:strokeWidth="4" android:strokeLineCap="round" android:strokeLineJoin="round" />
        <path android:pathData="M28,42 q4.33,-4 8.67,0 t8.67,0 t8.66,0 t8.67,0 t8.66,0 t8.67,0" android:strokeColor="#ffffff" android:strokeWidth="4" android:strokeLineCap="round" />
        <path android:pathData="M45.25,63 a1.75,1.75 0 1 0 3.5,0 a1.75,1.75 0 1 0 -3.5,0 M47.75,57 a2.25,2.25 0 1 0 4.5,0 a2.25,2.25 0 1 0 -4.5,0 M44.25,50.5 a2.75,2.75 0 1 0 5.5,0 a2.75,2.75 0 1 0 -5.5,0" android:fillColor="#ffffff" />
    </group>
</vector>
