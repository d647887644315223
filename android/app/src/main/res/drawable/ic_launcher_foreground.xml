<?xml version="1.0" encoding="utf-8"?>
<!-- The bars of assets/icon/icon.svg, scaled to the central 72 dp that a launcher shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.72"
        android:scaleY="0.72"
        android:translateX="18"
        android:translateY="18">
        <path
            android:fillColor="@color/icon_foreground"
            android:pathData="M18,38h8v24h-8zM32,24h8v52h-8zM46,12h8v76h-8zM60,28h8v44h-8zM74,36h8v28h-8z" />
    </group>
</vector>
