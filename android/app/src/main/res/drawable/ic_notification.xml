<?xml version="1.0" encoding="utf-8"?>
<!-- The bars of assets/icon/icon.svg. The system uses only the alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M18,38h8v24h-8zM32,24h8v52h-8zM46,12h8v76h-8zM60,28h8v44h-8zM74,36h8v28h-8z" />
</vector>
